import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useBackInterceptor } from '../../../../shared/hooks/use-back-interceptor.hook';
import type { StackScreenProps } from '../../../../shared/navigation/routes';
import { PhotoCaptureView } from '../../../photo/components/photo-capture-view.component';
import { usePhotoCapture } from '../../../photo/hooks/use-photo-capture.hook';
import { useDriverContext } from '../../../sync/context/driver.context';
import { ensureProofDraft } from '../../services/proof-draft.service';
import type { ProofDraftsState } from '../../store/proof-drafts.slice';

export function ProofPhotoScreen({ route }: StackScreenProps<'ProofPhoto'>) {
  const { stop } = route.params;
  const { t } = useTranslation();
  const context = useDriverContext<ProofDraftsState>();
  const leaveScreen = useBackInterceptor(closeCamera);
  const photoCapture = usePhotoCapture(() => leaveScreen());

  useFocusEffect(
    useCallback(() => ensureProofDraft(context, stop), [context, stop]),
  );

  function closeCamera(): void {
    if (!photoCapture.isChecking) {
      leaveScreen();
    }
  }

  return (
    <PhotoCaptureView
      photoCapture={photoCapture}
      target={{ ownerType: 'proof', ownerId: stop.id }}
      title={t('sync.photoKind.proof')}
      subtitle={t('job.proof.title')}
      hint={t('job.proof.photoHint')}
      onClose={closeCamera}
    />
  );
}
