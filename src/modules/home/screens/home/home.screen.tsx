import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText, Screen } from '../../../../shared/components';
import { useFormatters } from '../../../../shared/context/language.context';
import { useCurrentTime } from '../../../../shared/hooks/use-current-time.hook';
import { TipsCard } from '../../../account/components/tips-card.component';
import { RecentReportsCard } from '../../../incident/components/recent-reports-card.component';
import { ReportDamageActions } from '../../../incident/components/report-damage-actions.component';
import { TodayJobsCard } from '../../../job/components/today-jobs-card.component';
import { ShiftCard } from '../../../shift/components/shift-card.component';
import { ConflictNotices } from '../../../sync/components/conflict-notices.component';
import { TabHeader } from '../../../sync/components/tab-header.component';
import { useManualSync } from '../../../sync/hooks/use-manual-sync.hook';
import { selectDriver, selectFleet } from '../../../sync/store/snapshot.slice';

function getDayPeriod(hour: number) {
  if (hour < 12) {
    return 'morning';
  }
  return hour < 18 ? 'afternoon' : 'evening';
}

function Greeting() {
  const { t } = useTranslation();
  const { formatWeekdayAndDate } = useFormatters();
  const [firstName] = useSelector(selectDriver).displayName.split(' ');
  const nowMs = useCurrentTime();
  return (
    <View>
      <AppText variant="title">
        {t(`home.greeting.${getDayPeriod(new Date(nowMs).getHours())}`, {
          name: firstName,
        })}
      </AppText>
      <AppText tone="neutral">{formatWeekdayAndDate(nowMs)}</AppText>
    </View>
  );
}

export function HomeScreen() {
  const { t } = useTranslation();
  const fleet = useSelector(selectFleet);
  const { refreshControl } = useManualSync();

  return (
    <Screen
      header={<TabHeader title={t('home.title')} subtitle={fleet.name} />}
      refreshControl={refreshControl}
    >
      <Greeting />
      <ConflictNotices />
      <ShiftCard />
      <ReportDamageActions />
      <TodayJobsCard />
      <TipsCard />
      <RecentReportsCard />
    </Screen>
  );
}
