import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDevices } from '../context/devices.context';
import { SPACING } from '../theme/theme';

const DOUBLE_TAP_INTERVAL_MS = 500;

/**
 * Ignores touches just after it mounts or its screen regains focus, so that the second half of a
 * double tap cannot press a control that the first half revealed. A new `key` restarts the interval.
 */
export function DoubleTapGuard({ children }: { children: ReactNode }) {
  const { clock } = useDevices();
  const [isLocked, setIsLocked] = useState(true);

  useFocusEffect(
    useCallback(() => {
      const cancelTimer = clock.startTimer(
        () => setIsLocked(false),
        DOUBLE_TAP_INTERVAL_MS,
      );
      return () => {
        cancelTimer();
        setIsLocked(true);
      };
    }, [clock]),
  );

  return (
    <View
      // Otherwise Fabric flattens the unlocked view, which re-parents its children.
      collapsable={false}
      style={[styles.guard, isLocked && styles.locked]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  guard: { gap: SPACING.small },
  locked: { pointerEvents: 'box-only' },
});
