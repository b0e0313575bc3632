import {
  MAX_PROOFS_PER_STOP,
  PROOF_KINDS,
  type ProofRequest,
} from '@vanround/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  Banner,
  ConfirmationSheet,
  DoubleTapGuard,
  Icon,
  SectionHeading,
  Touchable,
} from '../../../../shared/components';
import { useSaveAction } from '../../../../shared/hooks/use-save-action.hook';
import {
  useStackNavigation,
  type StopReference,
} from '../../../../shared/navigation/routes';
import { useColors } from '../../../../shared/theme/theme';
import { useDriverContext } from '../../../sync/context/driver.context';
import { removeDraftProof } from '../../services/proof-draft.service';
import type { ProofDraftsState } from '../../store/proof-drafts.slice';
import { DraftProofCard, PROOF_ICONS } from './proof-card.component';
import { useStopStyles } from './stop.style';

const PROOF_ROUTES = {
  photo: 'ProofPhoto',
  signature: 'ProofSignature',
  barcode: 'ProofBarcode',
} as const;

interface ProofEditorProps {
  stop: StopReference;
  proofs: ProofRequest[];
}

/** A kind that has a proof is ticked, since on a small screen the proofs are below the fold. */
function AddProofButtons({ stop, proofs }: ProofEditorProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const colors = useColors();
  const styles = useStopStyles();
  return (
    <View style={styles.row}>
      {PROOF_KINDS.map(kind => {
        const hasProof = proofs.some(proof => proof.kind === kind);
        const tone = hasProof ? 'good' : 'brand';
        const { text, tint } = colors[tone];
        return (
          <Touchable
            key={kind}
            aria-label={t(`job.proof.add.${kind}`)}
            onPress={() => navigation.navigate(PROOF_ROUTES[kind], { stop })}
            style={[
              styles.addProof,
              { borderColor: text, backgroundColor: tint },
            ]}
          >
            <Icon
              name={hasProof ? 'checkmark-circle' : PROOF_ICONS[kind]}
              color={text}
              size={28}
            />
            <AppText variant="strong" tone={tone} isCentered>
              {t(`job.proof.kind.${kind}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

export function ProofEditor({ stop, proofs }: ProofEditorProps) {
  const { t } = useTranslation();
  const context = useDriverContext<ProofDraftsState>();
  const [proofToRemove, setProofToRemove] = useState<ProofRequest | null>(null);
  const [removeProof] = useSaveAction((proof: ProofRequest) => {
    setProofToRemove(null);
    return removeDraftProof(context, stop, proof);
  });

  return (
    <>
      <SectionHeading title={t('job.proof.title')} />
      {proofs.length < MAX_PROOFS_PER_STOP ? (
        <DoubleTapGuard>
          <AddProofButtons stop={stop} proofs={proofs} />
        </DoubleTapGuard>
      ) : (
        <Banner
          tone="neutral"
          message={t('job.proof.refusal.too_many_proofs')}
        />
      )}
      {proofs.map(proof => (
        <DraftProofCard
          key={proof.id}
          proof={proof}
          onRemove={() => setProofToRemove(proof)}
        />
      ))}
      {proofToRemove && (
        <ConfirmationSheet
          title={t('job.proof.removeTitle')}
          confirmLabel={t('job.proof.removeConfirm')}
          closeLabel={t('job.proof.keep')}
          onConfirm={() => removeProof(proofToRemove)}
          onClose={() => setProofToRemove(null)}
        />
      )}
    </>
  );
}
