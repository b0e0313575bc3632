import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { ignoreError } from '../../../core/utils/async.util';
import { useDriverContext } from '../../sync/context/driver.context';
import { submitOrphanedProofs } from '../services/stop-change.service';
import type { ProofDraftsState } from '../store/proof-drafts.slice';
import { selectOrphanedProofDraft } from '../store/proof.selector';

/** Runs only while the calling screen has focus, so that no draft is taken from under an open camera. */
export function useOrphanedProofSubmission(): void {
  const context = useDriverContext<ProofDraftsState>();
  const draft = useSelector(selectOrphanedProofDraft);

  useFocusEffect(
    useCallback(() => {
      if (draft) {
        // After a failure the draft stays, and the next focus tries again.
        submitOrphanedProofs(context, draft.stop).catch(ignoreError);
      }
    }, [context, draft]),
  );
}
