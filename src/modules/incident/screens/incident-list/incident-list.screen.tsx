import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import {
  LinkCard,
  ListScreen,
  MessageView,
  Pill,
  ScreenHeader,
  type PillProps,
} from '../../../../shared/components';
import { useFormatters } from '../../../../shared/context/language.context';
import type { StackScreenProps } from '../../../../shared/navigation/routes';
import { useManualSync } from '../../../sync/hooks/use-manual-sync.hook';
import { INCIDENT_ICONS } from '../../components/incident-icons.constant';
import {
  selectIncidentReports,
  type IncidentReport,
} from '../../store/incident.selector';

const STATE_PILLS: Record<IncidentReport['state'], Omit<PillProps, 'label'>> = {
  queued: { icon: 'time-outline', tone: 'warning' },
  submitted: { icon: 'checkmark', tone: 'brand' },
  acknowledged: { icon: 'checkmark-done', tone: 'good' },
};

export function IncidentListScreen({
  navigation,
}: StackScreenProps<'IncidentList'>) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { refreshControl } = useManualSync();
  const reports = useSelector(selectIncidentReports);
  return (
    <ListScreen
      header={
        <ScreenHeader
          title={t('incident.list.title')}
          onBack={navigation.goBack}
        />
      }
      data={reports}
      refreshControl={refreshControl}
      ListEmptyComponent={
        <MessageView
          icon="document-text-outline"
          title={t('incident.list.emptyTitle')}
          message={t('incident.list.emptyMessage')}
        />
      }
      renderItem={({ item: report }) => (
        <LinkCard
          icon={INCIDENT_ICONS[report.type]}
          title={t(`incident.type.${report.type}`)}
          subtitle={`${report.plate} · ${formatDateTime(report.occurredAt)}`}
          accessory={
            <Pill
              {...STATE_PILLS[report.state]}
              label={t(`incident.state.${report.state}`)}
            />
          }
          onPress={() =>
            navigation.navigate('IncidentStatus', { incidentId: report.id })
          }
        />
      )}
    />
  );
}
