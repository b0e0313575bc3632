import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { showToast } from '../../../../shared/components';
import { useSaveAction } from '../../../../shared/hooks/use-save-action.hook';
import {
  useStackNavigation,
  type StopReference,
} from '../../../../shared/navigation/routes';
import { useDriverContext } from '../../../sync/context/driver.context';
import type { SyncState } from '../../../sync/store/sync-store.interface';
import { useOrphanedProofSubmission } from '../../hooks/use-orphaned-proof-submission.hook';
import {
  submitStopChange,
  type StopChange,
} from '../../services/stop-change.service';
import { selectJobById, selectStop } from '../../store/job.selector';
import type { ProofDraftsState } from '../../store/proof-drafts.slice';
import { selectDraftProofs } from '../../store/proof.selector';

export function useStopViewModel(stopReference: StopReference) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const context = useDriverContext<ProofDraftsState>();
  const job = useSelector((state: SyncState) =>
    selectJobById(state, stopReference.jobId),
  );
  const stop = useSelector((state: SyncState) =>
    selectStop(state, stopReference),
  );
  const draftProofs = useSelector((state: ProofDraftsState) =>
    selectDraftProofs(state, stopReference.id),
  );
  const [wasProofRequested, setWasProofRequested] = useState(false);
  useOrphanedProofSubmission();

  const [changeStop, isSaving] = useSaveAction(async (change: StopChange) => {
    const refusal = await submitStopChange(context, stopReference, change);
    if (refusal === 'proof_required') {
      setWasProofRequested(true);
    } else if (refusal) {
      showToast('bad', t(`reasons.${refusal}`));
    } else if (change.status !== 'arrived') {
      showToast('good', t(`job.stop.saved.${change.status}`));
      navigation.goBack();
    }
  });

  return {
    job,
    stop,
    draftProofs,
    isProofErrorVisible: wasProofRequested && draftProofs.length === 0,
    changeStop,
    isSaving,
  };
}

export type StopViewModel = ReturnType<typeof useStopViewModel>;
