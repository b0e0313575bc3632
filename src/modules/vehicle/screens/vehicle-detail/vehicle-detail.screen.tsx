import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import {
  Banner,
  Button,
  Card,
  Column,
  DetailRow,
  DoubleTapGuard,
  ListScreen,
  Plate,
  RefreshButton,
  ScreenHeader,
  SectionHeading,
  WrapRow,
} from '../../../../shared/components';
import { useFormatters } from '../../../../shared/context/language.context';
import type { StackScreenProps } from '../../../../shared/navigation/routes';
import { useFleetToday } from '../../../sync/hooks/use-fleet-today.hook';
import { useManualSync } from '../../../sync/hooks/use-manual-sync.hook';
import type { SyncState } from '../../../sync/store/sync-store.interface';
import { MissingVehicle } from '../../components/missing-vehicle.component';
import { TuvPill } from '../../components/tuv-pill.component';
import { selectMileageHistory } from '../../store/mileage-history.selector';
import { selectVehicleById } from '../../store/vehicle.selector';
import { ReadingCard } from './reading-card.component';
import { ReminderList } from './reminder-list.component';

export function VehicleDetailScreen({
  navigation,
  route,
}: StackScreenProps<'VehicleDetail'>) {
  const { vehicleId } = route.params;
  const { t } = useTranslation();
  const { formatFullDate } = useFormatters();
  const { refreshControl, isSyncing, startSync } = useManualSync();
  const today = useFleetToday();
  const vehicle = useSelector((state: SyncState) =>
    selectVehicleById(state, vehicleId),
  );
  const readings = useSelector((state: SyncState) =>
    selectMileageHistory(state, vehicleId),
  );

  if (!vehicle) {
    return <MissingVehicle onBack={navigation.goBack} />;
  }
  return (
    <ListScreen
      header={
        <ScreenHeader
          title={t('vehicle.detailTitle')}
          subtitle={vehicle.model}
          onBack={navigation.goBack}
          accessory={
            <RefreshButton isIconOnly isBusy={isSyncing} onPress={startSync} />
          }
        />
      }
      footer={
        <DoubleTapGuard>
          <Button
            isMainAction
            icon="speedometer-outline"
            label={t('vehicle.mileage.update')}
            onPress={() => navigation.navigate('UpdateMileage', { vehicleId })}
          />
        </DoubleTapGuard>
      }
      data={readings}
      refreshControl={refreshControl}
      ListHeaderComponent={
        <Column>
          {vehicle.status === 'out_of_service' && (
            <Banner
              tone="bad"
              icon="construct"
              message={t('reasons.vehicle_out_of_service')}
            />
          )}
          <Card>
            <WrapRow>
              <Plate plate={vehicle.plate} />
              <TuvPill validUntil={vehicle.tuvValidUntil} today={today} />
            </WrapRow>
            <DetailRow
              label={t('vehicle.mileage.current')}
              value={t('mileage.distance', { km: vehicle.mileageKm })}
            />
            <DetailRow
              label={t('vehicle.tuv.validUntil')}
              value={formatFullDate(vehicle.tuvValidUntil, 'UTC')}
            />
          </Card>
          <SectionHeading title={t('vehicle.reminder.title')} />
          <ReminderList vehicle={vehicle} today={today} />
          <SectionHeading title={t('vehicle.mileage.history')} />
        </Column>
      }
      ListEmptyComponent={
        <Banner tone="neutral" message={t('vehicle.mileage.noHistory')} />
      }
      renderItem={({ item }) => <ReadingCard reading={item} />}
    />
  );
}
