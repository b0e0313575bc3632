export interface RouteMarker {
  id: string;
  lat: number;
  lng: number;
  label: string;
  color: string;
}

/** The map fills its parent, fits all markers and joins them in order with straight lines. */
export interface RouteMapProps {
  markers: RouteMarker[];
  lineColor: string;
  onMarkerPress(markerId: string): void;
}
