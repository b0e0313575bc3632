import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RouteMapProps } from '../../../src/core/devices';
import { projectCoordinates, type Size } from './map-projection.util';

/** The markers are at their true relative positions. The streets behind them are decoration. */
export function RouteMap({ markers, lineColor, onMarkerPress }: RouteMapProps) {
  const [size, setSize] = useState<Size | null>(null);
  const points = size ? projectCoordinates(markers, size) : [];

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={event => setSize(event.nativeEvent.layout)}
    >
      <svg className="device-view route-map" aria-hidden>
        <polyline
          points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
          stroke={lineColor}
        />
        {points.map(({ id, x, y, color, label }) => (
          <g
            key={id}
            data-testid={`map-marker-${label}`}
            transform={`translate(${x} ${y})`}
            onClick={() => onMarkerPress(id)}
          >
            <circle r={13} stroke={color} />
            <text>{label}</text>
          </g>
        ))}
      </svg>
    </View>
  );
}
