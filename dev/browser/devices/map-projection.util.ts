interface Coordinate {
  lat: number;
  lng: number;
}

export interface Size {
  width: number;
  height: number;
}

const PADDING = 30;
// Keeps the scale finite for a single marker.
const MIN_SPAN_DEGREES = 0.001;

function getRange(values: number[]) {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return {
    center: (min + max) / 2,
    span: Math.max(max - min, MIN_SPAN_DEGREES),
  };
}

/** Fits `coordinates` into `size` with an equirectangular projection, north up. */
export function projectCoordinates<Item extends Coordinate>(
  coordinates: Item[],
  { width, height }: Size,
): (Item & { x: number; y: number })[] {
  const latitude = getRange(coordinates.map(({ lat }) => lat));
  const longitude = getRange(coordinates.map(({ lng }) => lng));
  const longitudeFactor = Math.cos((latitude.center * Math.PI) / 180);
  const scale = Math.min(
    (width - 2 * PADDING) / (longitude.span * longitudeFactor),
    (height - 2 * PADDING) / latitude.span,
  );
  return coordinates.map(item => ({
    ...item,
    x: width / 2 + (item.lng - longitude.center) * longitudeFactor * scale,
    y: height / 2 - (item.lat - latitude.center) * scale,
  }));
}
