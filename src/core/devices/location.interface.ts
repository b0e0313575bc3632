export interface Position {
  lat: number;
  lng: number;
  accuracyM: number;
}

export interface LocationProvider {
  /** Takes one fresh fix and never prompts. It can outlast `timeoutMs` on Android. */
  getCurrentPosition(timeoutMs: number): Promise<Position>;
}
