import { countDaysBetween, getTuvStatus } from '@vanround/contract';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../../shared/components';
import { useFormatters } from '../../../shared/context/language.context';

export function TuvPill({
  validUntil,
  today,
}: {
  validUntil: string;
  today: string;
}) {
  const { t } = useTranslation();
  const { formatMonthAndYear } = useFormatters();
  switch (getTuvStatus(validUntil, today)) {
    case 'expired':
      return (
        <Pill tone="bad" icon="close-circle" label={t('vehicle.tuv.expired')} />
      );
    case 'expiring': {
      const count = countDaysBetween(today, validUntil);
      const label =
        count === 0
          ? t('vehicle.tuv.lastDay')
          : t('vehicle.tuv.expiring', { count });
      return <Pill tone="warning" icon="alert-circle" label={label} />;
    }
    case 'valid': {
      const label = t('vehicle.tuv.valid', {
        month: formatMonthAndYear(validUntil, 'UTC'),
      });
      return <Pill tone="good" icon="checkmark-circle" label={label} />;
    }
  }
}
