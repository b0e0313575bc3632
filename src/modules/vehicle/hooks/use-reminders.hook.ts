import type { Vehicle } from '@vanround/contract';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useFormatters } from '../../../shared/context/language.context';
import { selectSnapshot } from '../../sync/store/snapshot.slice';
import type { SyncState } from '../../sync/store/sync-store.interface';
import { rankReminders, type ReminderLimit } from '../utils/reminder.util';

/** The vehicle's reminders, most urgent first. */
export function useReminders(vehicle: Vehicle, today: string) {
  const { t } = useTranslation();
  const { formatDayAndMonth, formatFullDate } = useFormatters();
  const allReminders = useSelector(
    (state: SyncState) => selectSnapshot(state).reminders,
  );

  function describeLimit(limit: ReminderLimit): string {
    if (limit.kind === 'date') {
      const isThisYear = limit.dueDate.slice(0, 4) === today.slice(0, 4);
      const formatDate = isThisYear ? formatDayAndMonth : formatFullDate;
      const date = formatDate(limit.dueDate, 'UTC');
      return limit.remainingDays < 0
        ? t('vehicle.reminder.overdueSinceDate', { date })
        : t('vehicle.reminder.dueOnDate', { date });
    }
    if (limit.remainingKm === 0) {
      return t('vehicle.reminder.dueNow');
    }
    const km = Math.abs(limit.remainingKm);
    return limit.remainingKm < 0
      ? t('vehicle.reminder.overdueByKm', { km })
      : t('vehicle.reminder.dueInKm', { km });
  }

  const reminders = allReminders.filter(
    ({ vehicleId }) => vehicleId === vehicle.id,
  );
  return rankReminders(reminders, today, vehicle.mileageKm).map(reminder => {
    const [first, second] = reminder.limits.map(describeLimit);
    const hasTwoOpenLimits = second && reminder.status !== 'overdue';
    return {
      ...reminder,
      dueText: hasTwoOpenLimits
        ? t('vehicle.reminder.eitherLimit', { first, second })
        : first,
    };
  });
}
