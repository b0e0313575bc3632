/** State outside Redux, in the shape that `useSyncExternalStore` reads. */
export interface Observable<State> {
  getState(): State;
  subscribe(listener: () => void): () => void;
}

export interface MutableObservable<State> extends Observable<State> {
  setState(state: State): void;
}

export function createObservable<State>(
  initialState: State,
): MutableObservable<State> {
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
