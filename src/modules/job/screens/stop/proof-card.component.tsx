import type { ProofKind, ProofRequest, ProofSummary } from '@vanround/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  Card,
  IconButton,
  SummaryRow,
  type IconName,
} from '../../../../shared/components';
import { useColors } from '../../../../shared/theme/theme';
import { DraftPhotoImage } from '../../../photo/components/draft-photo-image.component';
import { useJobTime } from '../../hooks/use-job-time.hook';
import { SignaturePreview } from './signature-preview.component';
import { useStopStyles } from './stop.style';

export const PROOF_ICONS: Record<ProofKind, IconName> = {
  photo: 'camera-outline',
  signature: 'create-outline',
  barcode: 'barcode-outline',
};

export function ProofRow({ proof }: { proof: ProofSummary }) {
  const { t } = useTranslation();
  const { formatTime } = useJobTime();
  return (
    <SummaryRow
      icon={PROOF_ICONS[proof.kind]}
      tone="good"
      title={t(`job.proof.kind.${proof.kind}`)}
      subtitle={formatTime(proof.capturedAt)}
    />
  );
}

function ProofPreview({ proof }: { proof: ProofRequest }) {
  const styles = useStopStyles();
  switch (proof.kind) {
    case 'photo':
      return (
        <DraftPhotoImage
          photoId={proof.photoId}
          resizeMode="contain"
          style={styles.photo}
        />
      );
    case 'signature':
      return <SignaturePreview svg={proof.signatureSvg} />;
    case 'barcode':
      return <AppText numberOfLines={4}>{proof.barcodeValue}</AppText>;
  }
}

export function DraftProofCard({
  proof,
  onRemove,
}: {
  proof: ProofRequest;
  onRemove(): void;
}) {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStopStyles();
  return (
    <Card>
      <View style={styles.proofHeading}>
        <View style={styles.proofText}>
          <ProofRow proof={proof} />
        </View>
        <IconButton
          icon="trash-outline"
          color={colors.bad.text}
          label={t(`job.proof.remove.${proof.kind}`)}
          onPress={onRemove}
        />
      </View>
      <ProofPreview proof={proof} />
    </Card>
  );
}
