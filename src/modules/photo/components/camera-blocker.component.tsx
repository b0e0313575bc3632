import { useTranslation } from 'react-i18next';
import {
  Button,
  MessageView,
  Screen,
  ScreenHeader,
} from '../../../shared/components';
import { useDevices } from '../../../shared/context/devices.context';
import { useAnnouncement } from '../../../shared/hooks/use-announcement.hook';

export function CameraBlocker({
  title,
  onBack,
}: {
  title: string;
  onBack(): void;
}) {
  const { t } = useTranslation();
  const { permissions } = useDevices();
  useAnnouncement(t('photo.blocker.title'));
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
