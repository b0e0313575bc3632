import type { Vehicle } from '@vanround/contract';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Pill,
  Plate,
  SummaryRow,
  WrapRow,
} from '../../../../shared/components';
import { useStackNavigation } from '../../../../shared/navigation/routes';
import { TuvPill } from '../../components/tuv-pill.component';
import { useReminders } from '../../hooks/use-reminders.hook';

export function VehicleCard({
  vehicle,
  today,
}: {
  vehicle: Vehicle;
  today: string;
}) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [nextReminder] = useReminders(vehicle, today);
  return (
    <Card
      onPress={() =>
        navigation.navigate('VehicleDetail', { vehicleId: vehicle.id })
      }
    >
      <WrapRow>
        <Plate plate={vehicle.plate} />
        <TuvPill validUntil={vehicle.tuvValidUntil} today={today} />
      </WrapRow>
      <SummaryRow
        hasChevron
        title={`${vehicle.model} · ${t('mileage.distance', { km: vehicle.mileageKm })}`}
        subtitle={
          nextReminder
            ? t('vehicle.reminder.summary', {
                kind: nextReminder.kind,
                due: nextReminder.dueText,
              })
            : t('vehicle.reminder.none')
        }
        accessory={
          vehicle.status === 'out_of_service' && (
            <Pill
              tone="bad"
              icon="construct"
              label={t('vehicle.outOfService')}
            />
          )
        }
      />
    </Card>
  );
}
