import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import {
  Button,
  Card,
  DetailRow,
  SummaryRow,
} from '../../../shared/components';
import { useFormatters } from '../../../shared/context/language.context';
import { useStackNavigation } from '../../../shared/navigation/routes';
import type { SyncState } from '../../sync/store/sync-store.interface';
import { selectKnownDamage } from '../store/known-damage.selector';

export function KnownDamageCard({ vehicleId }: { vehicleId: string }) {
  const { t } = useTranslation();
  const { formatDayAndMonth } = useFormatters();
  const navigation = useStackNavigation();
  const knownDamage = useSelector((state: SyncState) =>
    selectKnownDamage(state, vehicleId),
  );
  return (
    <Card>
      <SummaryRow
        icon="eye-outline"
        title={
          knownDamage.length > 0
            ? t('incident.knownDamage.count', { count: knownDamage.length })
            : t('incident.knownDamage.none')
        }
        subtitle={t('incident.knownDamage.advice')}
      />
      {knownDamage.map(({ id, type, occurredAt }) => (
        <DetailRow
          key={id}
          label={t(`incident.type.${type}`)}
          value={formatDayAndMonth(occurredAt)}
        />
      ))}
      <Button
        variant="secondary"
        icon="warning-outline"
        label={t('incident.knownDamage.reportNew')}
        onPress={() => navigation.navigate('ReportDamage', { vehicleId })}
      />
    </Card>
  );
}
