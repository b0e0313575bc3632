import {
  countDaysBetween,
  getReminderStatus,
  type MaintenanceReminder,
  type ReminderStatus,
} from '@vanround/contract';

// The ratio of the two warning thresholds, 1,000 km and 30 days, makes distances and dates comparable.
const KM_PER_DAY = 1_000 / 30;

export type ReminderLimit =
  | { kind: 'date'; remainingDays: number; dueDate: string }
  | { kind: 'distance'; remainingKm: number };

export interface RankedReminder extends MaintenanceReminder {
  status: ReminderStatus;
  /** Nearest first. */
  limits: ReminderLimit[];
}

function estimateRemainingDays(limit: ReminderLimit | undefined): number {
  if (!limit) {
    return Number.MAX_SAFE_INTEGER;
  }
  return limit.kind === 'date'
    ? limit.remainingDays
    : limit.remainingKm / KM_PER_DAY;
}

function compareLimits(first?: ReminderLimit, second?: ReminderLimit): number {
  return estimateRemainingDays(first) - estimateRemainingDays(second);
}

function listLimits(
  { dueDate, dueKm }: MaintenanceReminder,
  today: string,
  mileageKm: number,
): ReminderLimit[] {
  const limits: ReminderLimit[] = [];
  if (dueDate !== null) {
    limits.push({
      kind: 'date',
      dueDate,
      remainingDays: countDaysBetween(today, dueDate),
    });
  }
  if (dueKm !== null) {
    limits.push({ kind: 'distance', remainingKm: dueKm - mileageKm });
  }
  return limits.sort(compareLimits);
}

/** Returns the reminders of one vehicle, most urgent first. */
export function rankReminders(
  reminders: MaintenanceReminder[],
  today: string,
  mileageKm: number,
): RankedReminder[] {
  return reminders
    .map(reminder => ({
      ...reminder,
      status: getReminderStatus(reminder, today, mileageKm),
      limits: listLimits(reminder, today, mileageKm),
    }))
    .sort((first, second) => compareLimits(first.limits[0], second.limits[0]));
}
