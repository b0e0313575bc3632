import { useEffect, useEffectEvent } from 'react';

/** `intervalMs` null pauses the interval. */
export function useInterval(
  callback: () => void,
  intervalMs: number | null,
): void {
  const handleTick = useEffectEvent(callback);
  useEffect(() => {
    if (intervalMs === null) {
      return undefined;
    }
    const timer = setInterval(() => handleTick(), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
}
