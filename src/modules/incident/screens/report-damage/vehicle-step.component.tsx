import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import {
  AppText,
  Card,
  Icon,
  MessageView,
  Screen,
  ScreenHeader,
} from '../../../../shared/components';
import { useColors } from '../../../../shared/theme/theme';
import { CallDispatchButton } from '../../../sync/components/call-dispatch-button.component';
import { VehicleSummary } from '../../../vehicle/components/vehicle-summary.component';
import { selectReportableVehicles } from '../../store/incident-vehicle.selector';
import { reportDamageStyles as styles } from './report-damage.style';
import type { ReportDamageViewModel } from './report-damage.view-model';

export function VehicleStep({
  viewModel,
}: {
  viewModel: ReportDamageViewModel;
}) {
  const { t } = useTranslation();
  const colors = useColors();
  const vehicles = useSelector(selectReportableVehicles);
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('incident.reportDamage')}
          subtitle={t('incident.step', { number: 1 })}
          onBack={viewModel.goBack}
        />
      }
    >
      {vehicles.length > 0 ? (
        <AppText variant="title" role="heading">
          {t('incident.chooseVehicle')}
        </AppText>
      ) : (
        <MessageView
          icon="bus-outline"
          title={t('incident.noVehicle.title')}
          message={t('incident.noVehicle.message')}
        >
          <CallDispatchButton />
        </MessageView>
      )}
      {vehicles.map(vehicle => {
        const isSelected = vehicle.id === viewModel.vehicle?.id;
        return (
          <Card
            key={vehicle.id}
            isSelected={isSelected}
            onPress={() => viewModel.chooseVehicle(vehicle)}
            style={styles.vehicleTile}
          >
            <VehicleSummary vehicle={vehicle} />
            <Icon
              name={isSelected ? 'checkmark-circle' : 'chevron-forward'}
              color={isSelected ? colors.brand.text : colors.softText}
              size={24}
            />
          </Card>
        );
      })}
    </Screen>
  );
}
