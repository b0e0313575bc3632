import type { Stop } from '@vanround/contract';

/** A `geo:` link opens whichever maps app the driver has chosen. iOS does not handle that scheme. */
export function createMapsLink(
  { lat, lng }: Pick<Stop, 'lat' | 'lng'>,
  platform: string,
): string {
  // Without toFixed, a longitude next to the prime meridian would have an exponent.
  const position = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  return platform === 'ios'
    ? `https://maps.apple.com/?daddr=${position}`
    : `geo:${position}?q=${position}`;
}
