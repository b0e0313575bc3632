import type { MaintenanceReminder } from '../schemas/vehicle.schema';
import { countDaysBetween } from './calendar.rule';

const WARNING_PERIOD_DAYS = 30;
const WARNING_DISTANCE_KM = 1_000;

type TuvStatus = 'expired' | 'expiring' | 'valid';

/** `tuvValidUntil` is the last valid day. Both arguments are YYYY-MM-DD. */
export function getTuvStatus(tuvValidUntil: string, today: string): TuvStatus {
  const remainingDays = countDaysBetween(today, tuvValidUntil);
  if (remainingDays < 0) {
    return 'expired';
  }
  return remainingDays <= WARNING_PERIOD_DAYS ? 'expiring' : 'valid';
}

export type ReminderStatus = 'overdue' | 'upcoming' | 'scheduled';

/** Whichever of `dueDate` and `dueKm` is nearer decides. */
export function getReminderStatus(
  { dueDate, dueKm }: Pick<MaintenanceReminder, 'dueDate' | 'dueKm'>,
  today: string,
  mileageKm: number,
): ReminderStatus {
  const remainingDays =
    dueDate === null ? Infinity : countDaysBetween(today, dueDate);
  const remainingKm = dueKm === null ? Infinity : dueKm - mileageKm;
  if (remainingDays < 0 || remainingKm < 0) {
    return 'overdue';
  }
  return remainingDays <= WARNING_PERIOD_DAYS ||
    remainingKm <= WARNING_DISTANCE_KM
    ? 'upcoming'
    : 'scheduled';
}
