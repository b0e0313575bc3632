import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Banner } from '../../../shared/components';
import { selectIsOffline } from '../../sync/store/sync-status.slice';

/** A driver spends the round on screens that have no sync indicator. */
export function OfflineNotice() {
  const { t } = useTranslation();
  const isOffline = useSelector(selectIsOffline);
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
