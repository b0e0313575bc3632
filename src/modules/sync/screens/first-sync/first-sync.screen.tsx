import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  Button,
  LoadingView,
  MessageView,
  Screen,
} from '../../../../shared/components';
import { useDriverContext } from '../../context/driver.context';

/** Shown between sign-in and the first snapshot, without which no other screen has data. */
export function FirstSyncScreen({ onSignOut }: { onSignOut(): void }) {
  const { t } = useTranslation();
  const { driverId, refreshSnapshot } = useDriverContext();
  const { isFetching, refetch } = useQuery({
    queryKey: ['firstSnapshot', driverId],
    queryFn: refreshSnapshot,
  });

  if (isFetching) {
    return (
      <Screen>
        <LoadingView message={t('sync.firstSync.loading')} />
      </Screen>
    );
  }
  return (
    <Screen
      footer={
        <>
          <Button
            isMainAction
            icon="refresh"
            label={t('common.tryAgain')}
            onPress={refetch}
          />
          <Button
            variant="secondary"
            label={t('auth.signOut')}
            onPress={onSignOut}
          />
        </>
      }
    >
      <MessageView
        icon="cloud-offline-outline"
        tone="warning"
        title={t('sync.firstSync.failedTitle')}
        message={t('sync.firstSync.failedMessage')}
      />
    </Screen>
  );
}
