import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';
import { showToast } from '../../../shared/components';
import { useColors } from '../../../shared/theme/theme';
import { useDriverContext } from '../context/driver.context';

/** A sync that the driver asks for, by pulling a list down or by a button. */
export function useManualSync() {
  const { t } = useTranslation();
  const { brand, card } = useColors();
  const { outbox, refreshSnapshot } = useDriverContext();
  const { mutate, isPending } = useMutation({
    mutationFn() {
      // Not awaited: photos can take minutes, and the sync indicator shows them.
      outbox.drainOutbox();
      return refreshSnapshot();
    },
    onSuccess(isRefreshed) {
      if (!isRefreshed) {
        showToast('bad', t('sync.refreshFailed'));
      }
    },
  });
  const startSync = () => mutate();

  return {
    startSync,
    isSyncing: isPending,
    refreshControl: (
      <RefreshControl
        refreshing={isPending}
        onRefresh={startSync}
        colors={[brand.text]}
        tintColor={brand.text}
        progressBackgroundColor={card}
      />
    ),
  };
}
