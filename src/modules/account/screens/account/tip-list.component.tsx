import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import {
  Button,
  Card,
  LinkCard,
  SummaryRow,
} from '../../../../shared/components';
import { useFormatters } from '../../../../shared/context/language.context';
import { useStackNavigation } from '../../../../shared/navigation/routes';
import { selectTips } from '../../store/account.selector';

// Keeps the settings and sign-out within reach below a long list.
const COLLAPSED_TIP_COUNT = 3;

export function TipList() {
  const { t } = useTranslation();
  const { formatDayAndMonth } = useFormatters();
  const navigation = useStackNavigation();
  const tips = useSelector(selectTips);
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleTips = isExpanded ? tips : tips.slice(0, COLLAPSED_TIP_COUNT);

  if (tips.length === 0) {
    return (
      <Card>
        <SummaryRow
          icon="bulb-outline"
          tone="neutral"
          title={t('account.tips.emptyTitle')}
          subtitle={t('account.tips.emptyMessage')}
        />
      </Card>
    );
  }
  return (
    <>
      {visibleTips.map(({ id, title, sentAt, acknowledgedAt }) => (
        <LinkCard
          key={id}
          icon={acknowledgedAt ? 'checkmark' : 'mail-unread'}
          tone={acknowledgedAt ? 'neutral' : 'bad'}
          title={title}
          subtitle={
            acknowledgedAt
              ? formatDayAndMonth(sentAt)
              : `${t('account.tips.unread')} · ${formatDayAndMonth(sentAt)}`
          }
          onPress={() => navigation.navigate('Tip', { tipId: id })}
        />
      ))}
      {visibleTips.length < tips.length && (
        <Button
          variant="secondary"
          icon="chevron-down"
          label={t('account.tips.showAll')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
