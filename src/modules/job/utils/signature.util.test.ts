import { expect, test } from 'vitest';
import { createSignatureOutline, measureInkLength } from './signature.util';

const SEGMENTS = ['M 20,50 C 25,60 40,80 50,90', 'M 50,90 C 60,90 70,90 80,90'];
const SIGNATURE_SVG = SEGMENTS.map(segment => `<path d="${segment}"/>`).join(
  '',
);

test('measures the ink of all segments', () => {
  expect(measureInkLength(SIGNATURE_SVG)).toBe(80);
});

test('joins the segments into one path, cropped to the ink', () => {
  expect(createSignatureOutline(SIGNATURE_SVG)).toEqual({
    pathData: SEGMENTS.join(' '),
    viewBox: '4 34 92 72',
  });
});
