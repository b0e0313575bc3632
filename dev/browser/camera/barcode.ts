import { prepareZXingModule, readBarcodes, writeBarcode } from 'zxing-wasm';
import zxingWasmUrl from 'zxing-wasm/full/zxing_full.wasm?url';
import type { CodeScannerProps } from '../../../src/core/devices';

// By default the library downloads its WebAssembly from a CDN.
prepareZXingModule({ overrides: { locateFile: () => zxingWasmUrl } });

export async function decodeCode(
  frame: ImageData,
  target: CodeScannerProps['target'],
): Promise<string | undefined> {
  const [result] = await readBarcodes(frame, {
    formats: target === 'vehicle' ? ['QRCode'] : [],
    maxNumberOfSymbols: 1,
  });
  return result?.text;
}

/** Returns the symbol as SVG path data within the unit square. */
export async function encodeCodePath(
  value: string,
  format: 'QRCode' | 'Code128',
): Promise<string> {
  const { symbol, error } = await writeBarcode(value, { format });
  if (error) {
    throw new Error(`Cannot encode "${value}" as ${format}: ${error}`);
  }
  const { data, width, height } = symbol;
  return Array.from(data, (luminance, index) =>
    luminance === 0
      ? `M${(index % width) / width} ${Math.floor(index / width) / height}h${1 / width}v${1 / height}h${-1 / width}z`
      : '',
  ).join('');
}
