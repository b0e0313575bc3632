import { useTranslation } from 'react-i18next';
import { MessageView, Screen, ScreenHeader } from '../../../shared/components';

/** Replaces a vehicle's screen when dispatch unassigns the vehicle while it is open. */
export function MissingVehicle({ onBack }: { onBack(): void }) {
  const { t } = useTranslation();
  return (
    <Screen
      header={<ScreenHeader title={t('vehicle.detailTitle')} onBack={onBack} />}
    >
      <MessageView
        icon="bus-outline"
        tone="neutral"
        title={t('reasons.vehicle_not_assigned')}
        message={t('vehicle.goneMessage')}
      />
    </Screen>
  );
}
