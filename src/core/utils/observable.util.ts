/** State outside Redux, in the shape that `useSyncExternalStore` reads. */
interface Observable<State> {
  getState(): State;
  subscribe(listener: () => void): () => void;
  setState(state: State): void;
}

export function createObservable<State>(
  initialState: State,
): Observable<State> {
  let state = initialState;
  const listeners = new Set<() => void>();
  return {
    getState: () => state,
    setState(nextState) {
      state = nextState;
      [...listeners].forEach(listener => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
