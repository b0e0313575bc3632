import type { Vehicle } from '@vanround/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Plate } from '../../../shared/components';
import { SPACING } from '../../../shared/theme/theme';

export function VehicleSummary({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Plate plate={vehicle.plate} />
      <View style={styles.text}>
        <AppText variant="strong">{vehicle.model}</AppText>
        <AppText variant="caption">
          {t('mileage.distance', { km: vehicle.mileageKm })}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.medium,
  },
  text: { flexShrink: 1 },
});
