import { INCIDENT_TYPES } from '@vanround/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  Card,
  Icon,
  Plate,
  Screen,
  ScreenHeader,
  useIsLargeText,
  WrapRow,
} from '../../../../shared/components';
import { useColors } from '../../../../shared/theme/theme';
import { INCIDENT_ICONS } from '../../components/incident-icons.constant';
import type { IncidentDraft } from '../../store/incident-draft.slice';
import { reportDamageStyles as styles } from './report-damage.style';
import type { ReportDamageViewModel } from './report-damage.view-model';

export function TypeStep({
  viewModel,
  vehicle,
}: {
  viewModel: ReportDamageViewModel;
  vehicle: IncidentDraft['vehicle'];
}) {
  const { t } = useTranslation();
  const colors = useColors();
  const isSingleColumn = useIsLargeText();
  // The plate is stamped on each photo.
  const canChangeVehicle = viewModel.photos.length === 0;

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('incident.reportDamage')}
          subtitle={t('incident.step', { number: 2 })}
          onBack={viewModel.goBack}
        />
      }
    >
      <Card
        onPress={
          canChangeVehicle
            ? () => viewModel.setStep({ name: 'vehicle' })
            : undefined
        }
      >
        <WrapRow>
          <Plate plate={vehicle.plate} />
          {canChangeVehicle && (
            <AppText variant="strong" tone="brand">
              {t('incident.changeVehicle')}
            </AppText>
          )}
        </WrapRow>
      </Card>
      <AppText variant="title" role="heading">
        {t('incident.chooseType')}
      </AppText>
      <View role="radiogroup" style={styles.typeGrid}>
        {INCIDENT_TYPES.map(type => (
          <Card
            key={type}
            isSelected={type === viewModel.draft?.type}
            onPress={() => viewModel.chooseType(vehicle, type)}
            style={[
              styles.typeTile,
              isSingleColumn && styles.fullWidthTypeTile,
              type === 'other' && styles.lastTypeTile,
            ]}
          >
            <Icon
              name={INCIDENT_ICONS[type]}
              color={colors.brand.text}
              size={38}
            />
            <AppText variant="strong" isCentered style={styles.typeLabel}>
              {t(`incident.type.${type}`)}
            </AppText>
          </Card>
        ))}
      </View>
    </Screen>
  );
}
