import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import type { SettingsStore } from '../simulator/settings.store';
import { getGlyph } from '../ui/icon.component';

const INSETS = { top: 32, bottom: 20, left: 0, right: 0 };
const HOME_BAR_WIDTH = 110;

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
      <svg className="system-bar status-bar" height={INSETS.top} aria-hidden>
        <clipPath id="status-bar-shape" fontFamily="Ionicons">
          <text
            x={26}
            y={23}
            fontFamily="Roboto"
            fontSize={14}
            fontWeight={500}
          >
            {time}
          </text>
          <text x={width - 68} y={24} fontSize={15}>
            {getGlyph(isAirplaneModeOn ? 'airplane' : 'cellular')}
          </text>
          <text x={width - 46} y={26} fontSize={21}>
            {getGlyph('battery-full')}
          </text>
        </clipPath>
      </svg>
      <svg className="system-bar home-bar" height={INSETS.bottom} aria-hidden>
        <clipPath id="home-bar-shape">
          <rect
            x={(width - HOME_BAR_WIDTH) / 2}
            y={9}
            width={HOME_BAR_WIDTH}
            height={4}
            rx={2}
          />
        </clipPath>
      </svg>
    </SafeAreaFrameContext>
  );
}
