import { readFile, stat } from 'node:fs/promises';
import { Command } from 'commander';
import { assessPhoto } from '../src/modules/photo/processing';
import { createNodeImaging } from './node-imaging';
import {
  createBlurThresholdOption,
  resolveArgumentPath,
} from './photo-cli.util';

const MAX_FILE_BYTES = 100_000_000;

async function readPhotoFile(filePath: string): Promise<string> {
  const stats = await stat(filePath);
  if (!stats.isFile()) {
    throw new Error('not a regular file');
  }
  if (stats.size > MAX_FILE_BYTES) {
    throw new Error(`larger than ${MAX_FILE_BYTES} bytes`);
  }
  return readFile(filePath, 'base64');
}

async function checkFiles(
  files: string[],
  { blurThreshold }: { blurThreshold: number },
): Promise<void> {
  const { skia } = await createNodeImaging();
  for (const file of files) {
    const base64Content = await readPhotoFile(resolveArgumentPath(file)).catch(
      (error: Error) => {
        console.error(`${file}: ${error.message}`);
        process.exitCode = 1;
        // The gate reports empty content as unreadable.
        return '';
      },
    );
    console.log(
      JSON.stringify({
        file,
        ...assessPhoto(skia, base64Content, blurThreshold),
      }),
    );
  }
}

new Command('npm run photo:check --')
  .description(
    "Runs the app's photo quality gate and prints a JSON line per file.",
  )
  .argument('<file...>', 'JPEG or PNG files')
  .addOption(createBlurThresholdOption())
  .showHelpAfterError()
  .action(checkFiles)
  .parseAsync();
