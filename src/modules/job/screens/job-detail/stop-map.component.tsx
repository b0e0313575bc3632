import { weakMapMemoize } from '@reduxjs/toolkit';
import type { Stop } from '@vanround/contract';
import { memo } from 'react';
import { View } from 'react-native';
import type { RouteMarker } from '../../../../core/devices';
import { useDevices } from '../../../../shared/context/devices.context';
import { useColors } from '../../../../shared/theme/theme';
import { STOP_APPEARANCES } from '../../components/status-pill.component';
import { useJobDetailStyles } from './job-detail.style';

const createMarker = weakMapMemoize(
  ({ id, lat, lng, sequence }: Stop, color: string): RouteMarker => ({
    id,
    lat,
    lng,
    color,
    label: String(sequence),
  }),
);

interface StopMapProps {
  stops: Stop[];
  onOpenStop(stopId: string): void;
}

/** Renders nothing in a build without a Maps key. Screen readers use the stop list instead. */
export const StopMap = memo(({ stops, onOpenStop }: StopMapProps) => {
  const { RouteMap } = useDevices();
  const colors = useColors();
  const styles = useJobDetailStyles();
  if (!RouteMap) {
    return null;
  }
  return (
    <View aria-hidden style={styles.map}>
      {stops.length > 0 && (
        <RouteMap
          markers={stops.map(stop =>
            createMarker(stop, colors[STOP_APPEARANCES[stop.status].tone].text),
          )}
          lineColor={colors.brand.text}
          onMarkerPress={onOpenStop}
        />
      )}
    </View>
  );
});
