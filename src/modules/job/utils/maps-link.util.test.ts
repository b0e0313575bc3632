import { expect, test } from 'vitest';
import { createMapsLink } from './maps-link.util';

test.each([
  ['ios', 'https://maps.apple.com/?daddr=53.546300,-1.026200'],
  ['android', 'geo:53.546300,-1.026200?q=53.546300,-1.026200'],
])('links to the maps app on %s', (platform, expected) => {
  expect(createMapsLink({ lat: 53.5463, lng: -1.0262 }, platform)).toBe(
    expected,
  );
});
