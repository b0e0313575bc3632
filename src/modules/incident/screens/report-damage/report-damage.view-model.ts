import {
  MAX_INCIDENT_PHOTOS,
  type IncidentType,
  type PhotoFields,
} from '@vanround/contract';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useBackInterceptor } from '../../../../shared/hooks/use-back-interceptor.hook';
import { useSaveAction } from '../../../../shared/hooks/use-save-action.hook';
import type { StackScreenProps } from '../../../../shared/navigation/routes';
import { usePhotoCapture } from '../../../photo/hooks/use-photo-capture.hook';
import { discardDraftPhotos } from '../../../photo/services/draft-photo.service';
import { useDriverContext } from '../../../sync/context/driver.context';
import {
  discardIncidentDraft,
  upsertIncidentDraft,
} from '../../services/incident-draft.service';
import { submitIncident } from '../../services/incident-submit.service';
import {
  selectIncidentDraft,
  selectIncidentPhotos,
  type IncidentDraft,
  type IncidentDraftState,
} from '../../store/incident-draft.slice';
import { selectPreselectedVehicle } from '../../store/incident-vehicle.selector';

type Step =
  | { name: 'vehicle' | 'type' | 'camera' | 'review' }
  | { name: 'viewer'; photo: PhotoFields };

export function useReportDamageViewModel({
  navigation,
  route: { params },
}: StackScreenProps<'ReportDamage'>) {
  const context = useDriverContext<IncidentDraftState>();
  const draft = useSelector(selectIncidentDraft);
  const photos = useSelector(selectIncidentPhotos);
  const hasContent = photos.length > 0 || Boolean(draft?.description.trim());
  const getPreselectedVehicle = () =>
    selectPreselectedVehicle(context.store.getState(), params.vehicleId);
  const resumedDraft = hasContent || params.isResuming ? draft : null;

  const [vehicle, setVehicle] = useState(
    () => resumedDraft?.vehicle ?? getPreselectedVehicle(),
  );
  const [step, setStep] = useState<Step>(() =>
    resumedDraft ? getStepAfterType() : { name: vehicle ? 'type' : 'vehicle' },
  );
  const [wasVehicleStepShown, setWasVehicleStepShown] = useState(false);
  const [sheet, setSheet] = useState<'resume' | 'leave' | null>(
    hasContent && !params.isResuming ? 'resume' : null,
  );

  const photoCapture = usePhotoCapture(() => {
    if (
      selectIncidentPhotos(context.store.getState()).length >=
      MAX_INCIDENT_PHOTOS
    ) {
      setStep({ name: 'review' });
    }
  });

  function getStepAfterType(): Step {
    return { name: hasContent ? 'review' : 'camera' };
  }

  const leaveScreen = useBackInterceptor(goBack);

  const [discardAndLeave] = useSaveAction(async () => {
    setSheet(null);
    await discardIncidentDraft(context);
    leaveScreen();
  });

  const [startOver] = useSaveAction(async () => {
    setSheet(null);
    await discardIncidentDraft(context);
    const preselectedVehicle = getPreselectedVehicle();
    setVehicle(preselectedVehicle);
    setStep({ name: preselectedVehicle ? 'type' : 'vehicle' });
  });

  const [removePhoto] = useSaveAction(async (photo: PhotoFields) => {
    setStep({ name: 'review' });
    await discardDraftPhotos(context, [photo]);
  });

  const [submitReport, isSubmitting] = useSaveAction(
    async (submittedDraft: IncidentDraft) => {
      await submitIncident(context, submittedDraft);
      leaveScreen(() =>
        navigation.replace('IncidentStatus', { incidentId: submittedDraft.id }),
      );
    },
  );

  function goBack(): void {
    if (photoCapture.isChecking || isSubmitting) {
      return;
    }
    photoCapture.resetRefusals();
    if (step.name === 'review' && hasContent) {
      setSheet('leave');
    } else if (hasContent) {
      setStep({ name: 'review' });
    } else if (step.name === 'camera' || step.name === 'review') {
      setStep({ name: 'type' });
    } else if (step.name === 'type' && wasVehicleStepShown) {
      setStep({ name: 'vehicle' });
    } else {
      discardAndLeave();
    }
  }

  return {
    draft,
    photos,
    vehicle,
    step,
    setStep,
    sheet,
    photoCapture,
    isSubmitting,
    goBack,
    discardAndLeave,
    startOver,
    removePhoto,
    submitReport,
    closeSheet: () => setSheet(null),
    keepAndLeave() {
      setSheet(null);
      leaveScreen();
    },
    chooseVehicle({ id, plate }: IncidentDraft['vehicle']) {
      setVehicle({ id, plate });
      if (draft) {
        upsertIncidentDraft(context, {
          vehicle: { id, plate },
          type: draft.type,
        });
      }
      setWasVehicleStepShown(true);
      setStep({ name: 'type' });
    },
    chooseType(chosenVehicle: IncidentDraft['vehicle'], type: IncidentType) {
      upsertIncidentDraft(context, { vehicle: chosenVehicle, type });
      setStep(getStepAfterType());
    },
  };
}

export type ReportDamageViewModel = ReturnType<typeof useReportDamageViewModel>;
