import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Banner, LinkCard } from '../../../shared/components';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { selectParkedCount } from '../../sync/store/outbox.selector';
import { selectIsOffline } from '../../sync/store/sync-status.slice';

/** A driver spends the round on screens that have no sync indicator. */
export function SyncNotice() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isOffline = useSelector(selectIsOffline);
  const parkedCount = useSelector(selectParkedCount);
  if (parkedCount > 0) {
    return (
      <LinkCard
        icon="alert-circle"
        tone="bad"
        title={t('sync.needsAttention', { count: parkedCount })}
        onPress={() => navigation.navigate('Uploads')}
      />
    );
  }
  return (
    isOffline && (
      <Banner
        tone="warning"
        icon="cloud-offline-outline"
        message={t('job.offline')}
      />
    )
  );
}
