export type FakeClock = ReturnType<typeof createFakeClock>;

/** A clock that runs with real time, plus an offset. */
export function createFakeClock() {
  let offsetMs = 0;
  return {
    now: () => Date.now() + offsetMs,
    advance(durationMs: number) {
      offsetMs += durationMs;
    },
    reset() {
      offsetMs = 0;
    },
  };
}
