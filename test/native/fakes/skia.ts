import { readFileSync } from 'node:fs';
import path from 'node:path';

/** Empty until `initializeSkia` resolves: most tests do not need to load CanvasKit. */
export const Skia: any = {};

export async function initializeSkia() {
  const { createNodeImaging } = require('../../../dev/node-imaging');
  Object.assign(Skia, (await createNodeImaging()).skia);
}

export async function loadData(
  asset: { testUri: string },
  parseData: (data: unknown) => unknown,
) {
  // The preset's asset transformer reports paths relative to this directory.
  const assetPath = path.resolve(
    'node_modules/react-native/jest',
    asset.testUri,
  );
  return parseData(Skia.Data.fromBytes(readFileSync(assetPath)));
}
