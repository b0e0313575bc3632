import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { LinkCard, Pill } from '../../../shared/components';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { selectUnreadTipCount } from '../store/account.selector';

export function TipsCard() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const count = useSelector(selectUnreadTipCount);
  const hasUnreadTips = count > 0;
  return (
    <LinkCard
      icon="bulb-outline"
      title={t('account.tips.title')}
      subtitle={hasUnreadTips ? undefined : t('account.tips.source')}
      accessory={
        hasUnreadTips && (
          <Pill
            tone="bad"
            icon="mail-unread"
            label={t('account.tips.unreadCount', { count })}
          />
        )
      }
      onPress={() => navigation.navigate('Tabs', { screen: 'Account' })}
    />
  );
}
