import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { LinkCard } from '../../../shared/components';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { selectIncidentReports } from '../store/incident.selector';

export function RecentReportsCard() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [latestReport] = useSelector(selectIncidentReports);
  if (!latestReport) {
    return null;
  }
  return (
    <LinkCard
      icon="document-text-outline"
      title={t('incident.list.title')}
      subtitle={`${t(`incident.type.${latestReport.type}`)} · ${t(`incident.state.${latestReport.state}`)}`}
      onPress={() => navigation.navigate('IncidentList')}
    />
  );
}
