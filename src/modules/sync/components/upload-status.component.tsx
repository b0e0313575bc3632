import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  AppText,
  Pill,
  WrapRow,
  type PillProps,
} from '../../../shared/components';
import { useFormatters } from '../../../shared/context/language.context';
import { createStylesHook, RADIUS, SPACING } from '../../../shared/theme/theme';
import type { DriverOutboxItem } from '../interfaces/driver-write.interface';
import { selectOutboxItems } from '../store/outbox.slice';
import {
  selectIsOffline,
  selectItemProgress,
} from '../store/sync-status.slice';
import type { SyncState } from '../store/sync-store.interface';
import { describeReason } from '../utils/reason-text.util';

/** Names what `item` is waiting for. */
function useWaitingPill(item: DriverOutboxItem): PillProps {
  const { t } = useTranslation();
  const isOffline = useSelector(selectIsOffline);
  const dependencyKind = useSelector(
    (state: SyncState) =>
      selectOutboxItems(state).find(({ id }) => item.dependsOn.includes(id))
        ?.write.kind,
  );

  if (item.status === 'held') {
    return {
      label: t('sync.uploads.addingLocation'),
      icon: 'location-outline',
      tone: 'brand',
    };
  }
  if (dependencyKind) {
    const name = t(`sync.kind.${dependencyKind}`);
    return {
      label: t('sync.uploads.waitingForItem', { name }),
      icon: 'return-down-forward',
      tone: 'neutral',
    };
  }
  if (isOffline) {
    return {
      label: t('sync.uploads.waitingForSignal'),
      icon: 'cloud-offline-outline',
      tone: 'warning',
    };
  }
  if (item.lastError) {
    return {
      label: t('sync.uploads.waitingToRetry'),
      icon: 'refresh',
      tone: 'warning',
    };
  }
  return {
    label: t('sync.uploads.waitingInLine'),
    icon: 'time-outline',
    tone: 'neutral',
  };
}

function WaitingStatus({ item }: { item: DriverOutboxItem }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const pill = useWaitingPill(item);
  return (
    <>
      <WrapRow>
        <Pill {...pill} />
      </WrapRow>
      {item.lastError ? (
        <View>
          <AppText variant="caption">
            {t('sync.uploads.lastError', {
              reason: describeReason(t, item.lastError),
            })}
          </AppText>
          {item.nextAttemptAtMs > 0 && (
            <AppText variant="caption">
              {t('sync.uploads.nextTry', {
                time: formatTime(item.nextAttemptAtMs),
              })}
            </AppText>
          )}
        </View>
      ) : null}
    </>
  );
}

function SendingStatus({ percent }: { percent: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t('sync.uploads.sending');
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.sending}
    >
      <Pill label={label} icon="arrow-up-circle" tone="brand" />
      <View style={styles.track}>
        <View style={[styles.progress, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

export function UploadStatus({ item }: { item: DriverOutboxItem }) {
  const progress = useSelector((state: SyncState) =>
    selectItemProgress(state, item.id),
  );
  return progress === null ? (
    <WaitingStatus item={item} />
  ) : (
    <SendingStatus percent={Math.round(progress * 100)} />
  );
}

const useStyles = createStylesHook(colors => ({
  sending: { flexDirection: 'row', alignItems: 'center', gap: SPACING.medium },
  track: {
    flex: 1,
    height: 8,
    overflow: 'hidden',
    borderRadius: RADIUS.full,
    backgroundColor: colors.brand.tint,
  },
  progress: { height: '100%', backgroundColor: colors.brand.text },
}));
