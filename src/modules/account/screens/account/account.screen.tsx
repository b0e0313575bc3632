import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  AppText,
  Button,
  LanguageSheet,
  LinkCard,
  RefreshButton,
  Screen,
  SectionHeading,
  WrapRow,
} from '../../../../shared/components';
import { useLanguageSetting } from '../../../../shared/context/language.context';
import { useStackNavigation } from '../../../../shared/navigation/routes';
import { TabHeader } from '../../../sync/components/tab-header.component';
import { useManualSync } from '../../../sync/hooks/use-manual-sync.hook';
import { selectDriver, selectFleet } from '../../../sync/store/snapshot.slice';
import { useNotificationBlocker } from '../../hooks/use-notification-blocker.hook';
import { DeletionCard } from './deletion-card.component';
import { SignOutSheet } from './sign-out-sheet.component';
import { TipList } from './tip-list.component';

export function AccountScreen() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { languageName } = useLanguageSetting();
  const { refreshControl, isSyncing, startSync } = useManualSync();
  const driver = useSelector(selectDriver);
  const fleet = useSelector(selectFleet);
  const notificationBlocker = useNotificationBlocker();
  const [openSheet, setOpenSheet] = useState<'language' | 'signOut' | null>(
    null,
  );
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <Screen
        header={
          <TabHeader title={t('account.title')} subtitle={driver.authSubject} />
        }
        refreshControl={refreshControl}
      >
        <View>
          <AppText variant="title">{driver.displayName}</AppText>
          <AppText tone="neutral">{fleet.name}</AppText>
        </View>
        <WrapRow>
          <SectionHeading title={t('account.tips.title')} />
          <RefreshButton isIconOnly isBusy={isSyncing} onPress={startSync} />
        </WrapRow>
        <TipList />
        <SectionHeading title={t('account.settings')} />
        <LinkCard
          icon={
            notificationBlocker
              ? 'notifications-off-outline'
              : 'notifications-outline'
          }
          title={t('account.notifications.title')}
          subtitle={t(
            `account.notifications.${notificationBlocker ?? 'subtitle'}`,
          )}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <LinkCard
          icon="globe-outline"
          title={t('common.language')}
          subtitle={languageName}
          onPress={() => setOpenSheet('language')}
        />
        <DeletionCard />
        <Button
          variant="secondary"
          icon="log-out-outline"
          label={t('auth.signOut')}
          onPress={() => setOpenSheet('signOut')}
        />
      </Screen>
      {openSheet === 'language' && <LanguageSheet onClose={closeSheet} />}
      {openSheet === 'signOut' && <SignOutSheet onClose={closeSheet} />}
    </>
  );
}
