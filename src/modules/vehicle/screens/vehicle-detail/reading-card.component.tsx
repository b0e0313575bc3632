import { useTranslation } from 'react-i18next';
import { Card, Pill, SummaryRow } from '../../../../shared/components';
import { useFormatters } from '../../../../shared/context/language.context';
import type { MileageHistoryEntry } from '../../store/mileage-history.selector';

export function ReadingCard({ reading }: { reading: MileageHistoryEntry }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const source = t(`vehicle.mileage.source.${reading.source}`);
  return (
    <Card>
      <SummaryRow
        title={t('mileage.distance', { km: reading.km })}
        subtitle={`${source} · ${formatDateTime(reading.recordedAt)}`}
        accessory={
          reading.isUnsent && (
            <Pill
              tone="warning"
              icon="time-outline"
              label={t('vehicle.mileage.unsent')}
            />
          )
        }
      />
    </Card>
  );
}
