import { useState } from 'react';
import { useLeaveConfirmation } from '../../../../shared/hooks/use-leave-confirmation.hook';
import { useSaveAction } from '../../../../shared/hooks/use-save-action.hook';
import type { StopReference } from '../../../../shared/navigation/routes';
import { useDriverContext } from '../../../sync/context/driver.context';
import { addDraftProof } from '../../services/proof-draft.service';
import type { ProofDraftsState } from '../../store/proof-drafts.slice';
import type { ProofRefusal } from '../../utils/proof.util';

export function useProofSignatureViewModel(stop: StopReference) {
  const context = useDriverContext<ProofDraftsState>();
  const [signatureSvg, setSignatureSvg] = useState('');
  const [clearCount, setClearCount] = useState(0);
  const [refusal, setRefusal] = useState<ProofRefusal | null>(null);
  const { leaveScreen, ...leaveConfirmation } = useLeaveConfirmation(
    signatureSvg !== '',
  );

  const [saveSignature, isSaving] = useSaveAction(async () => {
    const reason = await addDraftProof(context, stop, {
      kind: 'signature',
      signatureSvg,
    });
    return reason ? setRefusal(reason) : leaveScreen();
  });

  function changeSignature(svg: string): void {
    setSignatureSvg(svg);
    setRefusal(null);
  }

  return {
    ...leaveConfirmation,
    /** The pad's React key: remounting is the only way to clear it. */
    padKey: clearCount,
    refusal,
    isSaving,
    changeSignature,
    saveSignature,
    clearSignature() {
      changeSignature('');
      setClearCount(clearCount + 1);
    },
  };
}
