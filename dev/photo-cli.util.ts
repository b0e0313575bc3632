import path from 'node:path';
import { DEFAULT_BLUR_THRESHOLD } from '@vanround/contract';
import { InvalidArgumentError, Option } from 'commander';

function parseBlurThreshold(text: string): number {
  if (!/^\d*\.?\d+$/.test(text)) {
    throw new InvalidArgumentError(
      `Expected a non-negative number, such as ${DEFAULT_BLUR_THRESHOLD}.`,
    );
  }
  return Number(text);
}

export function createBlurThresholdOption(): Option {
  return new Option('--blur-threshold <number>', 'lowest sharpness that passes')
    .argParser(parseBlurThreshold)
    .default(DEFAULT_BLUR_THRESHOLD);
}

/** `npm run` changes to the project root and keeps the caller's directory in INIT_CWD. */
export function resolveArgumentPath(argumentPath: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', argumentPath);
}
