import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  ConfirmationSheet,
  ListScreen,
  MessageView,
  ScreenHeader,
} from '../../../../shared/components';
import { useFormatters } from '../../../../shared/context/language.context';
import type { StackScreenProps } from '../../../../shared/navigation/routes';
import { UploadCard } from '../../components/upload-card.component';
import { useUploadsViewModel } from './uploads.view-model';

export function UploadsScreen({ navigation }: StackScreenProps<'Uploads'>) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const viewModel = useUploadsViewModel();
  const { items, lastSyncAt, itemToDiscard } = viewModel;
  const hasSendableItem = items.some(item => item.status !== 'parked');

  return (
    <>
      <ListScreen
        header={
          <ScreenHeader
            title={t('sync.uploads.title')}
            subtitle={
              lastSyncAt
                ? t('sync.uploads.lastSync', {
                    time: formatDateTime(lastSyncAt),
                  })
                : undefined
            }
            onBack={navigation.goBack}
          />
        }
        footer={
          <Button
            isMainAction
            icon={hasSendableItem ? 'cloud-upload-outline' : 'refresh'}
            label={
              hasSendableItem ? t('sync.uploads.sendNow') : t('common.refresh')
            }
            isBusy={viewModel.isSyncing}
            onPress={viewModel.startSync}
          />
        }
        data={items}
        ListHeaderComponent={
          viewModel.isOffline ? (
            <Banner
              tone="warning"
              icon="cloud-offline-outline"
              message={t('sync.uploads.offline')}
            />
          ) : null
        }
        ListEmptyComponent={
          <MessageView
            icon="cloud-done-outline"
            tone="good"
            title={t('sync.uploads.emptyTitle')}
            message={t('sync.uploads.emptyMessage')}
          />
        }
        renderItem={({ item }) => (
          <UploadCard
            item={item}
            onRetry={() => viewModel.retryItem(item.id)}
            onDiscard={() => viewModel.setItemToDiscard(item)}
          />
        )}
      />
      {itemToDiscard && (
        <ConfirmationSheet
          title={t('sync.uploads.discardTitle')}
          message={t('sync.uploads.discardMessage')}
          confirmLabel={t('sync.uploads.discardConfirm')}
          onConfirm={() => viewModel.discardItem(itemToDiscard)}
          onClose={() => viewModel.setItemToDiscard(null)}
        />
      )}
    </>
  );
}
