import type { PhotoAngle, PhotoFields } from '@vanround/contract';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useBackInterceptor } from '../../../../shared/hooks/use-back-interceptor.hook';
import { useSaveAction } from '../../../../shared/hooks/use-save-action.hook';
import { usePhotoCapture } from '../../../photo/hooks/use-photo-capture.hook';
import { useDriverContext } from '../../../sync/context/driver.context';
import { useStaleCheckInCleanup } from '../../hooks/use-stale-check-in-cleanup.hook';
import { discardCheckInDraft } from '../../services/check-in.service';
import {
  findMissingAngles,
  selectCheckInDraft,
  selectCheckInPhotos,
  type ShiftDraftsState,
} from '../../store/shift-drafts.slice';

/** The steps that follow the scan. While there is no draft, the scanner is shown instead. */
type Step =
  | { name: 'camera'; angle: PhotoAngle }
  | { name: 'viewer'; angle: PhotoAngle; photo: PhotoFields }
  | { name: 'review' };

function getNextStep(state: ShiftDraftsState): Step {
  const [angle] = findMissingAngles(selectCheckInPhotos(state));
  return angle ? { name: 'camera', angle } : { name: 'review' };
}

export function useCheckInViewModel() {
  const context = useDriverContext<ShiftDraftsState>();
  const draft = useSelector(selectCheckInDraft);
  const photos = useSelector(selectCheckInPhotos);
  const [step, setStep] = useState(() => getNextStep(context.store.getState()));
  const [isLeaveSheetOpen, setIsLeaveSheetOpen] = useState(false);
  const [isClosingDraft, setIsClosingDraft] = useState(false);

  const advanceStep = () => setStep(getNextStep(context.store.getState()));
  const photoCapture = usePhotoCapture(advanceStep);
  const leaveScreen = useBackInterceptor(goBack);
  useStaleCheckInCleanup({
    isPaused: photoCapture.isChecking || isClosingDraft,
  });

  function openReview(): void {
    photoCapture.resetRefusals();
    setStep({ name: 'review' });
  }

  /** Runs a submit or discard, and leaves if the draft is gone. Meanwhile the scanner stays off. */
  async function closeDraft(
    removeDraft: () => Promise<unknown>,
  ): Promise<void> {
    setIsClosingDraft(true);
    try {
      await removeDraft();
    } finally {
      if (selectCheckInDraft(context.store.getState())) {
        setIsClosingDraft(false);
      } else {
        leaveScreen();
      }
    }
  }

  const [discardAndLeave] = useSaveAction(() => {
    setIsLeaveSheetOpen(false);
    return closeDraft(() => discardCheckInDraft(context));
  });

  function goBack(): void {
    if (photoCapture.isChecking || isClosingDraft) {
      return;
    }
    const wasOpenedFromReview =
      step.name !== 'review' &&
      photos.some(photo => photo.angle === step.angle);
    if (wasOpenedFromReview) {
      openReview();
    } else if (photos.length > 0) {
      setIsLeaveSheetOpen(true);
    } else {
      discardAndLeave();
    }
  }

  return {
    draft,
    photos,
    step,
    setStep,
    photoCapture,
    isLeaveSheetOpen,
    openReview,
    closeDraft,
    discardAndLeave,
    goBack,
    isScanning: !draft && !isClosingDraft,
    closeLeaveSheet: () => setIsLeaveSheetOpen(false),
    /** Clears the step and refusal that an expired draft left behind. */
    resetSteps() {
      photoCapture.resetRefusals();
      advanceStep();
    },
    keepAndLeave() {
      setIsLeaveSheetOpen(false);
      leaveScreen();
    },
  };
}

export type CheckInViewModel = ReturnType<typeof useCheckInViewModel>;
