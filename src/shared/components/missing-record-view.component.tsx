import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button } from './button.component';
import { LoadingView, MessageView } from './message-view.component';

interface MissingRecordViewProps {
  recordId: string;
  /** Resolves with whether the server answered. */
  refreshSnapshot(): Promise<boolean>;
  goneTitle: string;
  goneMessage: string;
}

/** Shown while a record is not in the store: a notification can name one that is not fetched yet. */
export function MissingRecordView({
  recordId,
  refreshSnapshot,
  goneTitle,
  goneMessage,
}: MissingRecordViewProps) {
  const { t } = useTranslation();
  const {
    data: isRefreshed,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['missingRecord', recordId],
    queryFn: refreshSnapshot,
  });

  if (isFetching) {
    return <LoadingView message={t('common.loading')} />;
  }
  if (isRefreshed) {
    return (
      <MessageView
        icon="file-tray-outline"
        tone="neutral"
        title={goneTitle}
        message={goneMessage}
      />
    );
  }
  return (
    <MessageView
      icon="cloud-offline-outline"
      tone="warning"
      title={t('reasons.no_response')}
      message={t('sync.refreshFailed')}
    >
      <Button icon="refresh" label={t('common.tryAgain')} onPress={refetch} />
    </MessageView>
  );
}
