import { describe, expect, it } from 'vitest';
import { createNodeImaging } from '../../../../dev/node-imaging';
import { createLumaPlane } from './luma.util';
import { readRgbaPixels, withDisposal } from './raster.util';
import { drawStamp } from './stamp.util';

const SIZE = { width: 1080, height: 1080 };
const LINES = ['B-VR 1234 · Front', '2027-01-08 05:30:12 UTC+01:00'];

const { skia, getStampTypeface } = await createNodeImaging();
const typeface = await getStampTypeface();

function renderStampLuma(background: string, lines: string[]) {
  return withDisposal(skia.Surface.Make(SIZE.width, SIZE.height)!, surface => {
    surface.getCanvas().clear(skia.Color(background));
    drawStamp(skia, surface, typeface, lines);
    return createLumaPlane(readRgbaPixels(surface.getCanvas(), SIZE), SIZE)
      .values;
  });
}

function findTextPixelIndexes(lines: string[]) {
  const luma = renderStampLuma('black', lines);
  return [...luma.keys()].filter(index => luma[index]! > 0);
}

describe('drawStamp', () => {
  it('draws white text on a black photo', () => {
    const whitePixels = renderStampLuma('black', LINES).filter(
      luma => luma === 255,
    );
    expect(whitePixels.length).toBeGreaterThan(2000);
  });

  it('draws the same text pixels on a white photo as on a black one', () => {
    const textIndexes = findTextPixelIndexes(LINES);
    const [onWhite, onBlack] = ['white', 'black'].map(background => {
      const luma = renderStampLuma(background, LINES);
      return textIndexes.map(index => luma[index]);
    });
    expect(onWhite).toEqual(onBlack);
  });

  it('shrinks a long line to fit the width', () => {
    const columns = findTextPixelIndexes(['W'.repeat(70)]).map(
      index => index % SIZE.width,
    );
    expect(Math.max(...columns)).toBeGreaterThan(SIZE.width * 0.9);
    expect(Math.max(...columns)).toBeLessThan(SIZE.width - 10);
  });

  it('has a glyph for every German, Polish and Romanian letter', () => {
    const letters = 'äöüßąćęłńóśźżăâîșț·';
    const glyphIds = withDisposal(skia.Font(typeface, 10), font =>
      font.getGlyphIDs(letters + letters.toUpperCase()),
    );
    expect(glyphIds).not.toContain(0);
  });
});
