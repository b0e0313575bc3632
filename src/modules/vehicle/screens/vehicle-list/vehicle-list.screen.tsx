import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import {
  ListScreen,
  MessageView,
  RefreshButton,
} from '../../../../shared/components';
import { TabHeader } from '../../../sync/components/tab-header.component';
import { useFleetToday } from '../../../sync/hooks/use-fleet-today.hook';
import { useManualSync } from '../../../sync/hooks/use-manual-sync.hook';
import { selectAssignedVehicles } from '../../store/vehicle.selector';
import { VehicleCard } from './vehicle-card.component';

export function VehicleListScreen() {
  const { t } = useTranslation();
  const { refreshControl, isSyncing, startSync } = useManualSync();
  const vehicles = useSelector(selectAssignedVehicles);
  const today = useFleetToday();
  return (
    <ListScreen
      header={
        <TabHeader
          title={t('vehicle.title')}
          subtitle={t('vehicle.assignedCount', { count: vehicles.length })}
        />
      }
      data={vehicles}
      refreshControl={refreshControl}
      ListEmptyComponent={
        <MessageView
          icon="bus-outline"
          title={t('vehicle.emptyTitle')}
          message={t('vehicle.emptyMessage')}
        />
      }
      ListFooterComponent={
        <RefreshButton isBusy={isSyncing} onPress={startSync} />
      }
      renderItem={({ item }) => <VehicleCard vehicle={item} today={today} />}
    />
  );
}
