import { setTimeout as sleep } from 'node:timers/promises';
import type { LoginRequest } from '@vanround/contract';
import { ignoreError } from '../../../src/core/utils/async.util';
import { createRuntime } from '../../../src/store/create-runtime';
import { createAppProcess } from '../fakes/app-process';
import { createHttpDevices } from '../fakes/http-devices';
import { sendHttpRequest } from '../fakes/http-transport';
import { createPhoneHardware } from '../fakes/phone-hardware';
import { createVirtualTime } from '../fakes/virtual-time';

/** Long enough for a connection to open, and short against a photo's upload. */
const UPLOAD_START_MS = 250;

/** The test phone with real timers and sockets. Uploads wait for `allowUploads`, so that a queue can build up. */
export function createRealTimePhone(serverUrl: string) {
  const time = { ...createVirtualTime(), getTime: Date.now, startTimer };
  const appProcess = createAppProcess(time);
  const hardware = createPhoneHardware(time);
  const { httpAdapter, uploader } = createHttpDevices(
    sendHttpRequest,
    hardware.disk,
  );
  let releaseUploads!: () => void;
  const uploadsReleased = new Promise<void>(
    resolve => (releaseUploads = resolve),
  );

  const runtime = createRuntime({
    serverUrl,
    devices: {
      ...hardware.createDevices(appProcess),
      httpAdapter,
      uploader: {
        uploadFile: request =>
          uploadsReleased.then(() => uploader.uploadFile(request)),
      },
    },
  });

  return {
    killApp: appProcess.kill,

    /** Resolves when the first upload occupies the link. */
    allowUploads(): Promise<void> {
      releaseUploads();
      return sleep(UPLOAD_START_MS);
    },

    async signIn({ username, password }: LoginRequest) {
      await runtime.enterForeground();
      await runtime.auth.signIn({ username, password });
      await runtime.enterForeground();
      const phase = runtime.phase.getState();
      if (phase.name !== 'signed_in') {
        throw new Error(`Expected the phase signed_in, got ${phase.name}`);
      }
      return phase.context;
    },
  };
}

/** A timer of the killed app must not keep the benchmark's process alive. */
function startTimer(callback: () => void, delayMs: number): () => void {
  const abortController = new AbortController();
  const options = { ref: false, signal: abortController.signal };
  // The promise rejects only when the timer is cancelled.
  sleep(delayMs, undefined, options).then(callback, ignoreError);
  return () => abortController.abort();
}
