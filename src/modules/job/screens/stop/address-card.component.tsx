import type { Stop } from '@vanround/contract';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import {
  AppText,
  Button,
  Card,
  DetailRow,
  showToast,
  WrapRow,
} from '../../../../shared/components';
import { StopStatusPill } from '../../components/status-pill.component';
import { useJobTime } from '../../hooks/use-job-time.hook';
import { createMapsLink } from '../../utils/maps-link.util';

export function AddressCard({ stop }: { stop: Stop }) {
  const { t } = useTranslation();
  const { formatTime } = useJobTime();

  function openMapsApp(): void {
    Linking.openURL(createMapsLink(stop, Platform.OS)).catch(() =>
      showToast('bad', t('job.stop.navigateFailed')),
    );
  }

  return (
    <Card>
      <WrapRow>
        <StopStatusPill status={stop.status} />
        {stop.statusAt !== null && (
          <AppText tone="neutral">{formatTime(stop.statusAt)}</AppText>
        )}
      </WrapRow>
      <AppText variant="heading" selectable>
        {stop.address}
      </AppText>
      {stop.failReason && (
        <DetailRow
          label={t('job.stop.reason')}
          value={t(`job.stop.failReason.${stop.failReason}`)}
        />
      )}
      <Button
        variant="secondary"
        icon="navigate-outline"
        label={t('job.stop.navigate')}
        onPress={openMapsApp}
      />
    </Card>
  );
}
