import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import type { SettingsStore } from '../simulator/settings.store';
import { Icon } from '../ui/icon.component';

const INSETS = { top: 32, bottom: 20, left: 0, right: 0 };

function formatCurrentTime(): string {
  return new Date().toLocaleTimeString('en-GB', { timeStyle: 'short' });
}

interface SystemBarsProps {
  settings: SettingsStore;
  children: ReactNode;
}

/** Draws the status bar and the home bar over the app, and provides their safe-area insets. */
export function SystemBars({ settings, children }: SystemBarsProps) {
  const { width, height } = useWindowDimensions();
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
  const isAirplaneModeOn = useStore(settings, state => state.isAirplaneModeOn);
  const [time, setTime] = useState(formatCurrentTime);

  useEffect(() => {
    const interval = setInterval(() => setTime(formatCurrentTime()), 1_000);
    return () => clearInterval(interval);
  }, []);

  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>
      <div
        className="system-bar status-bar"
        style={{ height: INSETS.top }}
        data-time={time}
        aria-hidden
      >
        <Icon name={isAirplaneModeOn ? 'airplane' : 'cellular'} />
        <Icon name="battery-full" />
      </div>
      <div className="system-bar home-bar" />
    </SafeAreaFrameContext>
  );
}
