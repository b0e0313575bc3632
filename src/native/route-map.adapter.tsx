import { memo, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import MapView, { Marker, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';
import type { RouteMapProps, RouteMarker } from '../core/devices';

/** About one kilometre, so that a single stop does not get the maximum zoom. */
const MIN_SPAN_DEGREES = 0.01;
const SPAN_PADDING_FACTOR = 1.5;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
// Black on white is legible on both the light and the dark map.
const MARKER_COLORS = { fill: 'white', label: 'black' };

function getCoordinate({ lat, lng }: RouteMarker) {
  return { latitude: lat, longitude: lng };
}

function calculateExtent(degrees: number[]) {
  const min = Math.min(...degrees);
  const max = Math.max(...degrees);
  return {
    center: (min + max) / 2,
    span: Math.max((max - min) * SPAN_PADDING_FACTOR, MIN_SPAN_DEGREES),
  };
}

function calculateRegion(markers: RouteMarker[]) {
  const latitudes = calculateExtent(markers.map(marker => marker.lat));
  const longitudes = calculateExtent(markers.map(marker => marker.lng));
  return {
    latitude: latitudes.center,
    longitude: longitudes.center,
    latitudeDelta: latitudes.span,
    longitudeDelta: longitudes.span,
  };
}

interface LabelledMarkerProps {
  marker: RouteMarker;
  onPress(markerId: string): void;
}

function LabelledMarker({ marker, onPress }: LabelledMarkerProps) {
  const [hasLayout, setHasLayout] = useState(false);
  return (
    <Marker
      coordinate={getCoordinate(marker)}
      anchor={CENTER_ANCHOR}
      // Tracking redraws the marker's bitmap continuously, which a long route cannot afford.
      tracksViewChanges={!hasLayout}
      onPress={() => onPress(marker.id)}
    >
      <View
        collapsable={false}
        style={[styles.marker, { borderColor: marker.color }]}
        onLayout={() => setHasLayout(true)}
      >
        <Text allowFontScaling={false} style={styles.label}>
          {marker.label}
        </Text>
      </View>
    </Marker>
  );
}

const MemoizedMarker = memo(LabelledMarker);

/** Never set `showsUserLocation`: it reads the location outside an incident report. */
export function RouteMap({ markers, lineColor, onMarkerPress }: RouteMapProps) {
  if (markers.length === 0) {
    return null;
  }
  const region = calculateRegion(markers);

  return (
    <MapView
      // Unlike `fitToCoordinates`, `initialRegion` waits for layout, but it applies once per mount.
      key={JSON.stringify(region)}
      initialRegion={region}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
    >
      <Polyline
        coordinates={markers.map(getCoordinate)}
        strokeColor={lineColor}
        strokeWidth={4}
      />
      {markers.map(marker => (
        <MemoizedMarker
          key={`${marker.id}/${marker.label}/${marker.color}`}
          marker={marker}
          onPress={onMarkerPress}
        />
      ))}
    </MapView>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: 36,
    height: 36,
    borderRadius: 18,
    borderWidth: 4,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: MARKER_COLORS.fill,
  },
  label: { color: MARKER_COLORS.label, fontSize: 14, fontWeight: '700' },
});
