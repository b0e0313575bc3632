import { useTranslation } from 'react-i18next';
import { Button, MessageView, Screen } from '../../../../shared/components';
import { useSaveAction } from '../../../../shared/hooks/use-save-action.hook';
import type { LoadFailure } from '../../interfaces/load-failure.interface';

interface LoadFailureScreenProps {
  failure: LoadFailure;
  onRetry(): void;
  onBypass(): Promise<void>;
}

export function LoadFailureScreen({
  failure,
  onRetry,
  onBypass,
}: LoadFailureScreenProps) {
  const { t } = useTranslation();
  const [bypassFailure, isBypassing] = useSaveAction(onBypass);
  return (
    <Screen
      footer={
        <>
          <Button
            isMainAction
            icon="refresh"
            label={t('common.tryAgain')}
            onPress={onRetry}
          />
          <Button
            variant="secondary"
            label={t(`sync.loadFailure.${failure}.action`)}
            isBusy={isBypassing}
            onPress={bypassFailure}
          />
        </>
      }
    >
      <MessageView
        icon="file-tray-full-outline"
        tone="warning"
        title={t(`sync.loadFailure.${failure}.title`)}
        message={t(`sync.loadFailure.${failure}.message`)}
      />
    </Screen>
  );
}
