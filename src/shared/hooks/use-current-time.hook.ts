import { useState } from 'react';
import { useDevices } from '../context/devices.context';
import { useForegroundEffect } from './use-app-state.hook';
import { useInterval } from './use-interval.hook';

const UPDATE_INTERVAL_MS = 30_000;

/** The time in milliseconds, for text that depends on the minute or the day. */
export function useCurrentTime(): number {
  const { clock } = useDevices();
  const [timeMs, setTimeMs] = useState(clock.getTime);
  const updateTime = () => setTimeMs(clock.getTime());
  useInterval(updateTime, UPDATE_INTERVAL_MS);
  useForegroundEffect(updateTime);
  return timeMs;
}
