import stampFontUrl from '@expo-google-fonts/roboto-mono/700Bold/RobotoMono_700Bold.ttf?url';
import { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web';
import CanvasKitInit from 'canvaskit-wasm/bin/full/canvaskit';
import canvasKitWasmUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import type { Imaging, SkiaApi } from '../../../src/core/devices';

export async function loadImaging(): Promise<Imaging> {
  const canvasKit = await CanvasKitInit({ locateFile: () => canvasKitWasmUrl });
  // The package ships a second copy of its declarations for this entry point.
  const skia = JsiSkApi(canvasKit) as unknown as SkiaApi;
  const typeface = skia.Typeface.MakeFreeTypeFaceFromData(
    await skia.Data.fromURI(stampFontUrl),
  );
  if (!typeface) {
    throw new Error(`Cannot decode the typeface at ${stampFontUrl}`);
  }
  return { skia, getStampTypeface: async () => typeface };
}
