import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button, LinkCard } from '../../../shared/components';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { selectIncidentDraft } from '../store/incident-draft.slice';

/** Home's entry points to a new or an unfinished damage report. */
export function ReportDamageActions() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const draft = useSelector(selectIncidentDraft);
  return (
    <>
      <Button
        isMainAction
        variant="danger"
        icon="warning-outline"
        label={t('incident.reportDamage')}
        onPress={() => navigation.navigate('ReportDamage', {})}
      />
      {draft && (
        <LinkCard
          icon="create-outline"
          tone="warning"
          title={t('incident.draft.continue')}
          subtitle={`${t(`incident.type.${draft.type}`)} · ${draft.vehicle.plate} · ${t('incident.draft.notSubmitted')}`}
          onPress={() =>
            navigation.navigate('ReportDamage', { isResuming: true })
          }
        />
      )}
    </>
  );
}
