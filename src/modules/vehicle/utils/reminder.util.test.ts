import type { MaintenanceReminder } from '@vanround/contract';
import { expect, test } from 'vitest';
import { rankReminders } from './reminder.util';

const TODAY = '2027-01-08';
const MILEAGE_KM = 50_000;

function buildReminder(fields: Partial<MaintenanceReminder>) {
  return { dueDate: null, dueKm: null, ...fields } as MaintenanceReminder;
}

test('ranks reminders by urgency across dates and distances', () => {
  const reminders = [
    buildReminder({ kind: 'in 31 days', dueDate: '2027-02-08' }),
    buildReminder({ kind: 'in 1,000 km', dueKm: 51_000 }),
    buildReminder({ kind: 'today', dueDate: TODAY }),
    buildReminder({ kind: '1 km ago', dueKm: 49_999 }),
  ];
  expect(rankReminders(reminders, TODAY, MILEAGE_KM)).toMatchObject([
    { kind: '1 km ago', status: 'overdue' },
    { kind: 'today', status: 'upcoming' },
    { kind: 'in 1,000 km', status: 'upcoming' },
    { kind: 'in 31 days', status: 'scheduled' },
  ]);
});

test('lists the nearer of two limits first', () => {
  const reminder = buildReminder({ dueDate: '2027-04-08', dueKm: 50_880 });
  expect(rankReminders([reminder], TODAY, MILEAGE_KM)[0].limits).toMatchObject([
    { kind: 'distance', remainingKm: 880 },
    { kind: 'date', remainingDays: 90 },
  ]);
});
