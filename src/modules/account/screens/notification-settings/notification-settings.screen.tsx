import type { NotificationSettings } from '@vanround/contract';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import {
  Banner,
  Button,
  Screen,
  ScreenHeader,
} from '../../../../shared/components';
import { useSaveAction } from '../../../../shared/hooks/use-save-action.hook';
import type { StackScreenProps } from '../../../../shared/navigation/routes';
import { useDriverContext } from '../../../sync/context/driver.context';
import { selectPushSettings } from '../../../sync/store/push-settings.slice';
import { selectIsOffline } from '../../../sync/store/sync-status.slice';
import { useNotificationBlocker } from '../../hooks/use-notification-blocker.hook';
import { saveNotificationSettings } from '../../services/push.service';
import { SwitchCard } from './switch-card.component';

const NOTIFICATION_TYPES = [
  { type: 'job', icon: 'cube-outline' },
  { type: 'shift', icon: 'time-outline' },
  { type: 'tip', icon: 'bulb-outline' },
] as const;

export function NotificationSettingsScreen({
  navigation,
}: StackScreenProps<'NotificationSettings'>) {
  const { t } = useTranslation();
  const context = useDriverContext();
  const { notifications } = useSelector(selectPushSettings);
  const isOffline = useSelector(selectIsOffline);
  const blocker = useNotificationBlocker();
  const [saveSettings] = useSaveAction(
    (changes: Partial<NotificationSettings>) =>
      saveNotificationSettings(context, changes),
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('account.notifications.title')}
          onBack={navigation.goBack}
        />
      }
      footer={
        blocker === 'blocked' && (
          <Button
            isMainAction
            icon="settings-outline"
            label={t('common.openSettings')}
            onPress={context.devices.permissions.openSettings}
          />
        )
      }
    >
      {blocker && (
        <Banner
          tone="warning"
          icon="notifications-off-outline"
          message={t(`account.notifications.${blocker}Message`)}
        />
      )}
      {NOTIFICATION_TYPES.map(({ type, icon }) => (
        <SwitchCard
          key={type}
          icon={icon}
          title={t(`account.notifications.type.${type}.title`)}
          subtitle={t(`account.notifications.type.${type}.description`)}
          isOn={notifications[type]}
          onChange={isOn => saveSettings({ [type]: isOn })}
        />
      ))}
      {isOffline && (
        <Banner
          tone="neutral"
          icon="cloud-offline-outline"
          message={t('account.notifications.offline')}
        />
      )}
    </Screen>
  );
}
