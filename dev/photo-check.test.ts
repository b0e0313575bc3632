import { spawnSync } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { afterAll, describe, expect, it } from 'vitest';
import { createSceneJpeg } from '../test/photo/synthetic-photo';

const directory = await mkdtemp(path.join(os.tmpdir(), 'photo-check-'));
await writeFile(path.join(directory, 'van.jpg'), await createSceneJpeg());
afterAll(() => rm(directory, { recursive: true }));

function runPhotoCheck(...args: string[]) {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    ['--import=tsx', 'dev/photo-check.ts', ...args],
    { encoding: 'utf8', env: { ...process.env, INIT_CWD: directory } },
  );
  const results = stdout
    .split('\n')
    .filter(Boolean)
    .map(line => JSON.parse(line));
  return { status, stderr, results };
}

describe('photo:check', () => {
  it("prints a JSON line for a file in the caller's directory", () => {
    expect(runPhotoCheck('van.jpg')).toMatchObject({
      status: 0,
      results: [
        {
          file: 'van.jpg',
          verdict: 'pass',
          luminance: expect.any(Number),
          sharpness: expect.any(Number),
        },
      ],
    });
  });

  it('reports a missing file and a directory, and continues', () => {
    expect(runPhotoCheck('missing.jpg', '.', 'van.jpg')).toMatchObject({
      status: 1,
      stderr: expect.stringMatching(
        /missing\.jpg: ENOENT.*not a regular file/s,
      ),
      results: [
        { verdict: 'unreadable' },
        { verdict: 'unreadable' },
        { verdict: 'pass' },
      ],
    });
  });

  it('rejects a threshold that is not a number', () => {
    expect(runPhotoCheck('--blur-threshold', 'high', 'van.jpg')).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('Expected a non-negative number'),
    });
  });
});
