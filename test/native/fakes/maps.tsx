import { View } from 'react-native';

export const PROVIDER_GOOGLE = 'google';

export function Marker(props: object) {
  return <View testID="map-marker" {...props} />;
}

export function Polyline(props: object) {
  return <View testID="map-polyline" {...props} />;
}

export default function MapView(props: object) {
  return <View testID="map" {...props} />;
}
