export interface Clock {
  /** Wall-clock time in milliseconds since the epoch. It can jump in either direction. */
  getTime(): number;
  /** Returns the function that cancels the timer. */
  startTimer(callback: () => void, delayMs: number): () => void;
}
