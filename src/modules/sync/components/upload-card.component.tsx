import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  Card,
  SummaryRow,
  type IconName,
} from '../../../shared/components';
import { useFormatters } from '../../../shared/context/language.context';
import type {
  DriverOutboxItem,
  DriverWrite,
  WriteKind,
} from '../interfaces/driver-write.interface';
import { describeReason } from '../utils/reason-text.util';
import { getWriteTimestamp } from '../utils/write.util';
import { UploadStatus } from './upload-status.component';

const KIND_ICONS: Record<WriteKind, IconName> = {
  checkIn: 'play-outline',
  checkOut: 'stop-outline',
  incident: 'warning-outline',
  photo: 'image-outline',
  jobChange: 'cube-outline',
  stopChange: 'location-outline',
  mileage: 'speedometer-outline',
  tipAcknowledgement: 'bulb-outline',
  deletionRequest: 'trash-outline',
};

function getWriteTitle(t: TFunction, write: DriverWrite): string {
  if (write.kind !== 'photo') {
    return t(`sync.kind.${write.kind}`);
  }
  const { ownerType, angle } = write.body;
  const title = t(`sync.photoKind.${ownerType}`);
  return angle ? `${title}: ${t(`photo.angle.${angle}.short`)}` : title;
}

interface UploadCardProps {
  item: DriverOutboxItem;
  onRetry(): void;
  onDiscard(): void;
}

export function UploadCard({ item, onRetry, onDiscard }: UploadCardProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { write } = item;
  return (
    <Card>
      <SummaryRow
        icon={KIND_ICONS[write.kind]}
        title={getWriteTitle(t, write)}
        subtitle={`${write.label} · ${formatDateTime(getWriteTimestamp(write))}`}
      />
      {item.status === 'parked' ? (
        <>
          <Banner
            tone="bad"
            isAlert={false}
            message={t('sync.uploads.notSent', {
              reason: describeReason(t, item.lastError ?? 'unknown'),
            })}
          />
          <Button
            variant="secondary"
            icon="refresh"
            label={t('common.tryAgain')}
            onPress={onRetry}
          />
          <Button
            variant="danger"
            icon="trash-outline"
            label={t('common.discard')}
            onPress={onDiscard}
          />
        </>
      ) : (
        <UploadStatus item={item} />
      )}
    </Card>
  );
}
