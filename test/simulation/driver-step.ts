import { getPhotoPath } from '../../src/core/storage/photo-path';
import type { OpenDriverContext } from '../../src/store/driver-registry';
import { createJpeg, hashContent } from '../server';
import {
  requireAcceptance,
  takePhoto,
  type PhotoOwner,
} from '../sync/support/driver-actions';
import type { Entry } from './entry';
import { ensureSignedIn } from './phone-session';
import { addCount, type StepInput } from './simulation-state';

const TAP_INTERVAL_MS = 1_500;

export type DriverSession = ReturnType<typeof createDriverSession>;

function createDriverSession(input: StepInput, context: OpenDriverContext) {
  const { simulation, phone } = input;
  const { captureTimes, ledger, time } = simulation;
  const driverId = phone.drivers[0]!.id;
  const recordCapture = (content: string) =>
    captureTimes.set(content, phone.getTime());

  return {
    ...input,
    context,
    getState: context.store.getState,
    recordCapture,
    /** 0 for content that no driver captured, which no record at dispatch can match. */
    getCaptureTime: (content: string) => captureTimes.get(content) ?? 0,

    async capturePhoto(owner: PhotoOwner): Promise<void> {
      const content = createJpeg();
      recordCapture(hashContent(content));
      await takePhoto(context, owner, content);
    },

    /** Hashes the image that the draft's thumbnail shows. */
    hashThumbnail(photoId: string): string {
      const path = phone.disk.resolvePath(getPhotoPath(driverId, photoId));
      return hashContent(
        phone.disk.files.get(path)?.content ?? Buffer.alloc(0),
      );
    },

    /** Taps a submit button, and records in the ledger what the driver entered and was told. */
    async submitEntries(
      createEntries: (nowMs: number) => Entry[],
      submit: () => Promise<string | null | void>,
    ): Promise<void> {
      await time.sleep(TAP_INTERVAL_MS);
      if (
        !phone.isAppRunning() ||
        phone.getPhase().name !== 'signed_in' ||
        phone.getContext() !== context
      ) {
        throw new ScreenClosedError(
          'The app was killed or the login ended before the tap',
        );
      }
      const entries = createEntries(phone.getTime()).map(entry => ({
        ...entry,
        driverId,
      }));
      await ledger.recordSubmission(entries, () => requireAcceptance(submit()));
      entries.forEach(({ kind }) => addCount(simulation.confirmedCounts, kind));
    },
  };
}

export class ScreenClosedError extends Error {}

/** The returned step does nothing if the driver cannot sign in. */
export function defineDriverStep(
  action: (session: DriverSession) => Promise<void>,
) {
  return async (input: StepInput): Promise<void> => {
    if (await ensureSignedIn(input.phone)) {
      await input.phone.runAction(context =>
        action(createDriverSession(input, context)),
      );
    }
  };
}
