import type { Skia, SkTypeface } from '@shopify/react-native-skia';

export type SkiaApi = typeof Skia;

export interface Imaging {
  skia: SkiaApi;
  /** Resolves with the bundled Roboto Mono Bold. The adapter owns it: do not dispose it. */
  getStampTypeface(): Promise<SkTypeface>;
}
