export type Context2D = OffscreenCanvasRenderingContext2D;

/** Returns a new canvas context with `source` scaled to fill it. */
export function drawToCanvas(
  source: CanvasImageSource,
  width: number,
  height: number,
): Context2D {
  const context = new OffscreenCanvas(width, height).getContext('2d', {
    willReadFrequently: true,
  });
  if (!context) {
    throw new Error(`Cannot create a ${width}x${height} canvas`);
  }
  context.imageSmoothingQuality = 'high';
  context.drawImage(source, 0, 0, width, height);
  return context;
}

export function encodeJpeg({ canvas }: Context2D): Promise<Blob> {
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.9 });
}
