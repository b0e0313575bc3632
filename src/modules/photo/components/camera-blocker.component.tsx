import { useTranslation } from 'react-i18next';
import {
  Button,
  MessageView,
  Screen,
  ScreenHeader,
} from '../../../shared/components';
import { useDevices } from '../../../shared/context/devices.context';

export function CameraBlocker({
  title,
  onBack,
}: {
  title: string;
  onBack(): void;
}) {
  const { t } = useTranslation();
  const { permissions } = useDevices();
  return (
    <Screen
      header={<ScreenHeader title={title} onBack={onBack} />}
      footer={
        <Button
          isMainAction
          icon="settings-outline"
          label={t('common.openSettings')}
          onPress={permissions.openSettings}
        />
      }
    >
      <MessageView
        icon="camera-outline"
        tone="warning"
        title={t('photo.blocker.title')}
        message={t('photo.blocker.message')}
      />
    </Screen>
  );
}
