import { useEffect, useRef, useState } from 'react';
import type { PhotoCameraHandle } from '../../../core/devices';
import { ignoreError, raceTimeout } from '../../../core/utils/async.util';
import { getLocalTimestamp } from '../../../core/utils/timestamp.util';
import { useDevices } from '../../../shared/context/devices.context';
import { useDriverContext } from '../../sync/context/driver.context';
import {
  acceptCapture,
  type Capture,
  type CaptureRefusalReason,
  type CaptureTarget,
} from '../services/capture.service';
import type { DraftPhotosState } from '../store/draft-photos.slice';
import { useTorch } from './use-torch.hook';

const CAPTURE_TIMEOUT_MS = 15_000;

export interface CaptureRefusal {
  reason: CaptureRefusalReason;
  /** Null if the camera produced no file. */
  capture: Capture | null;
  /** The number of refusals in a row for darkness or blur, including this one. */
  lowQualityCount: number;
}

/** The shutter-to-verdict state of a flow. The flow must keep the camera mounted while `isChecking`. */
export function usePhotoCapture(onPhotoSaved: () => void) {
  const context = useDriverContext<DraftPhotosState>();
  const { clock, files, imaging } = useDevices();
  const torch = useTorch();
  const cameraRef = useRef<PhotoCameraHandle>(null);
  const isCheckingRef = useRef(false);
  const lowQualityCountRef = useRef(0);
  const [isChecking, setIsChecking] = useState(false);
  const [refusal, setRefusal] = useState<CaptureRefusal | null>(null);
  const [timeoutCount, setTimeoutCount] = useState(0);

  // A refused file exists only while its refusal is on the screen.
  const refusedPath = refusal?.capture?.path;
  useEffect(
    () => () => {
      if (refusedPath) {
        files.deleteCapture(refusedPath).catch(ignoreError);
      }
    },
    [files, refusedPath],
  );

  function refuseCapture(
    reason: CaptureRefusalReason,
    capture: Capture | null,
  ): void {
    lowQualityCountRef.current =
      reason === 'dark' || reason === 'blurry'
        ? lowQualityCountRef.current + 1
        : 0;
    setRefusal({
      reason,
      capture,
      lowQualityCount: lowQualityCountRef.current,
    });
    if (reason === 'dark') {
      torch.setIsOn(true);
    }
  }

  function resetRefusals(): void {
    lowQualityCountRef.current = 0;
    setRefusal(null);
  }

  async function checkCapture(
    capture: Capture,
    target: CaptureTarget,
    keepLowQuality: boolean,
  ): Promise<void> {
    const outcome = await acceptCapture(context, {
      capture,
      target,
      imaging,
      keepLowQuality,
    });
    if ('refusalReason' in outcome) {
      refuseCapture(outcome.refusalReason, capture);
      return;
    }
    // The system also clears the temporary directory.
    files.deleteCapture(capture.path).catch(ignoreError);
    resetRefusals();
    onPhotoSaved();
  }

  async function runExclusively(task: () => Promise<void>): Promise<void> {
    if (isCheckingRef.current) {
      return;
    }
    isCheckingRef.current = true;
    setIsChecking(true);
    await task();
    isCheckingRef.current = false;
    setIsChecking(false);
  }

  function handleTimeout(): void {
    setTimeoutCount(count => count + 1);
    refuseCapture('unreadable', null);
  }

  async function captureAndCheck(target: CaptureTarget): Promise<void> {
    const camera = cameraRef.current;
    if (!camera) {
      return;
    }
    const takenAt = getLocalTimestamp(clock);
    await raceTimeout(camera.takePhoto(), CAPTURE_TIMEOUT_MS, clock).then(
      path =>
        path ? checkCapture({ path, takenAt }, target, false) : handleTimeout(),
      () => refuseCapture('not_saved', null),
    );
  }

  return {
    cameraRef,
    /** The camera's React key. A timeout remounts it, since later captures would queue behind the stalled one. */
    cameraKey: timeoutCount,
    torch,
    isChecking,
    refusal,
    resetRefusals,
    dismissRefusal: () => setRefusal(null),
    takePhoto: (target: CaptureTarget) =>
      runExclusively(() => captureAndCheck(target)),
    keepRefusedPhoto: (capture: Capture, target: CaptureTarget) =>
      runExclusively(() => checkCapture(capture, target, true)),
  };
}

export type PhotoCapture = ReturnType<typeof usePhotoCapture>;
