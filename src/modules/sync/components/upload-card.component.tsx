import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  AppText,
  Banner,
  Button,
  Card,
  Pill,
  SummaryRow,
  WrapRow,
  type IconName,
  type PillProps,
} from '../../../shared/components';
import { useFormatters } from '../../../shared/context/language.context';
import { createStylesHook, RADIUS } from '../../../shared/theme/theme';
import type {
  DriverOutboxItem,
  DriverWrite,
  WriteKind,
} from '../interfaces/driver-write.interface';
import { selectItemProgress } from '../store/sync-status.slice';
import type { SyncState } from '../store/sync-store.interface';
import { describeReason } from '../utils/reason-text.util';
import { getWriteTimestamp } from '../utils/write.util';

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

function getStatusPill(
  t: TFunction,
  item: DriverOutboxItem,
  isSending: boolean,
): PillProps {
  if (isSending) {
    return {
      label: t('sync.uploads.sending'),
      icon: 'arrow-up-circle',
      tone: 'brand',
    };
  }
  const label =
    item.status === 'held'
      ? t('sync.uploads.addingLocation')
      : t('sync.uploads.waiting');
  return { label, icon: 'time-outline', tone: 'warning' };
}

function UploadStatus({ item }: { item: DriverOutboxItem }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTime } = useFormatters();
  const progress = useSelector((state: SyncState) =>
    selectItemProgress(state, item.id),
  );
  const isSending = progress !== null;
  const percent = Math.round((progress ?? 0) * 100);
  return (
    <>
      <WrapRow>
        <Pill {...getStatusPill(t, item, isSending)} />
        {!isSending && item.nextAttemptAtMs > 0 && (
          <AppText variant="caption">
            {t('sync.uploads.nextTry', {
              time: formatTime(item.nextAttemptAtMs),
            })}
          </AppText>
        )}
      </WrapRow>
      {isSending && (
        <View
          role="progressbar"
          aria-label={t('sync.uploads.sending')}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.track}
        >
          <View style={[styles.progress, { width: `${percent}%` }]} />
        </View>
      )}
      {!isSending && item.lastError ? (
        <AppText variant="caption">
          {t('sync.uploads.lastError', {
            reason: describeReason(t, item.lastError),
          })}
        </AppText>
      ) : null}
    </>
  );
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

const useStyles = createStylesHook(colors => ({
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: RADIUS.full,
    backgroundColor: colors.brand.tint,
  },
  progress: { height: '100%', backgroundColor: colors.brand.text },
}));
