import type { SkFont, SkSurface, SkTypeface } from '@shopify/react-native-skia';
import type { SkiaApi } from '../../../core/devices';
import { getSize, withDisposal } from './raster.util';

const FONT_SIZE_PER_SHORT_SIDE = 1 / 32;
const LINE_HEIGHT_EM = 1.3;
const PADDING_EM = 0.4;

/** Sizes `font` to `fontSize`, or lower if `text` would exceed `maxWidth`. Returns the width. */
function fitFont(
  font: SkFont,
  text: string,
  fontSize: number,
  maxWidth: number,
): number {
  const measureWidth = () => {
    const bounds = font.measureText(text);
    return bounds.x + bounds.width;
  };
  font.setSize(fontSize);
  while (measureWidth() > maxWidth && font.getSize() > 1) {
    font.setSize(font.getSize() - 1);
  }
  return measureWidth();
}

/** Draws white `lines` on an opaque black box in the bottom left corner, legible on any photo. */
export function drawStamp(
  skia: SkiaApi,
  surface: SkSurface,
  typeface: SkTypeface,
  lines: string[],
): void {
  const { width, height } = getSize(surface);
  const fontSize = Math.round(
    Math.min(width, height) * FONT_SIZE_PER_SHORT_SIDE,
  );
  const lineHeight = Math.round(fontSize * LINE_HEIGHT_EM);
  const padding = Math.round(fontSize * PADDING_EM);
  const boxHeight = lines.length * lineHeight + 2 * padding;
  const boxTop = height - boxHeight;
  const canvas = surface.getCanvas();

  withDisposal(skia.Font(typeface, fontSize), font =>
    withDisposal(skia.Paint(), paint => {
      const fitLine = (line: string) =>
        fitFont(font, line, fontSize, width - 2 * padding);
      const boxWidth = Math.ceil(Math.max(...lines.map(fitLine))) + 2 * padding;
      paint.setColor(skia.Color('black'));
      canvas.drawRect(
        { x: 0, y: boxTop, width: boxWidth, height: boxHeight },
        paint,
      );

      paint.setColor(skia.Color('white'));
      lines.forEach((line, index) => {
        fitLine(line);
        const baseline = boxTop + padding + index * lineHeight + fontSize;
        canvas.drawText(line, padding, baseline, paint, font);
      });
    }),
  );
}
