/** Shares one call of `load` between all callers. A rejection is not cached. */
export function memoizeAsync<Result>(load: () => Promise<Result>) {
  let promise: Promise<Result> | null = null;
  return () => {
    promise ??= load().catch(error => {
      promise = null;
      throw error;
    });
    return promise;
  };
}
