import { loadData, Skia } from '@shopify/react-native-skia';
import type { Imaging } from '../core/devices';
import { memoizeAsync } from './memoize-async.util';

async function loadStampTypeface() {
  const typeface = await loadData(
    // The package's index would bundle every weight.
    require('@expo-google-fonts/roboto-mono/700Bold/RobotoMono_700Bold.ttf'),
    data => Skia.Typeface.MakeFreeTypeFaceFromData(data),
  );
  if (!typeface) {
    throw new Error('Skia cannot parse RobotoMono_700Bold.ttf');
  }
  return typeface;
}

export function createImaging(): Imaging {
  return { skia: Skia, getStampTypeface: memoizeAsync(loadStampTypeface) };
}
