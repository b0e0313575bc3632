import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import type { Imaging, SkiaApi } from '../src/core/devices';

// Both packages locate their files through CommonJS.
const requireModule = createRequire(__filename);
const TYPEFACE_MODULE =
  '@expo-google-fonts/roboto-mono/700Bold/RobotoMono_700Bold.ttf';

/** The `Imaging` device for Node: React Native Skia's API on CanvasKit. */
export async function createNodeImaging(): Promise<Imaging> {
  const initCanvasKit = requireModule('canvaskit-wasm/bin/full/canvaskit');
  const { JsiSkApi } = requireModule(
    '@shopify/react-native-skia/lib/commonjs/skia/web',
  );
  const skia: SkiaApi = JsiSkApi(await initCanvasKit());
  // A phone decodes base64 in native code. The web binding calls a JavaScript function per byte.
  skia.Data.fromBase64 = base64Content =>
    skia.Data.fromBytes(Buffer.from(base64Content, 'base64'));

  const typefaceBytes = await readFile(requireModule.resolve(TYPEFACE_MODULE));
  const typeface = skia.Typeface.MakeFreeTypeFaceFromData(
    skia.Data.fromBytes(typefaceBytes),
  );
  if (!typeface) {
    throw new Error(`CanvasKit cannot parse ${TYPEFACE_MODULE}`);
  }
  return { skia, getStampTypeface: async () => typeface };
}
