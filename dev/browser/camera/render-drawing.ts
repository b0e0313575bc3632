import { composeScene } from '../../scenes/compose-scene';
import { encodeCodePath } from './barcode';
import type { Drawing } from './camera-source';
import { drawToCanvas, encodeJpeg } from './canvas.util';

const SMALL_SCALE = 0.5;
const BLUR_SCALE = 0.04;
const DARKNESS = 'rgb(2 6 18 / 0.9)';

const SVG_BY_PATH = import.meta.glob<string>('../../scenes/*.svg', {
  query: '?raw',
  import: 'default',
  eager: true,
});

function getSvg(name: string): string {
  return SVG_BY_PATH[`../../scenes/${name}.svg`]!;
}

async function getCodeFields(
  drawing: Drawing,
): Promise<Record<string, string>> {
  switch (drawing.kind) {
    case 'scene':
      return {};
    case 'label':
      return { codePath: await encodeCodePath(drawing.qrCode, 'QRCode') };
    case 'barcode':
      return {
        value: drawing.value,
        codePath: await encodeCodePath(drawing.value, 'Code128'),
      };
  }
}

async function loadDrawingImage(drawing: Drawing): Promise<HTMLImageElement> {
  const svg = composeScene(
    getSvg('shared'),
    getSvg(drawing.kind === 'scene' ? drawing.subject : drawing.kind),
    {
      plate: drawing.plate,
      mileageKm: String(drawing.mileageKm),
      ...(await getCodeFields(drawing)),
    },
  );
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await image.decode();
  return image;
}

export async function renderDrawing(drawing: Drawing): Promise<Blob> {
  const image = await loadDrawingImage(drawing);
  const { width, height } = image;
  const rasterize = (scale: number) =>
    drawToCanvas(image, width * scale, height * scale);

  switch (drawing.quality) {
    case 'good':
      return encodeJpeg(rasterize(1));
    case 'small':
      return encodeJpeg(rasterize(SMALL_SCALE));
    case 'blurry':
      return encodeJpeg(
        drawToCanvas(rasterize(BLUR_SCALE).canvas, width, height),
      );
    case 'dark': {
      const context = rasterize(1);
      context.fillStyle = DARKNESS;
      context.fillRect(0, 0, width, height);
      return encodeJpeg(context);
    }
  }
}
