import type { ReminderStatus, Vehicle } from '@vanround/contract';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Pill,
  SummaryRow,
  type PillProps,
} from '../../../../shared/components';
import { useReminders } from '../../hooks/use-reminders.hook';

const STATUS_PILLS: Record<ReminderStatus, Omit<PillProps, 'label'>> = {
  overdue: { icon: 'close-circle', tone: 'bad' },
  upcoming: { icon: 'alert-circle', tone: 'warning' },
  scheduled: { icon: 'calendar-outline', tone: 'neutral' },
};

export function ReminderList({
  vehicle,
  today,
}: {
  vehicle: Vehicle;
  today: string;
}) {
  const { t } = useTranslation();
  const reminders = useReminders(vehicle, today);
  return (
    <Card>
      {reminders.length === 0 && (
        <SummaryRow
          icon="checkmark"
          tone="good"
          title={t('vehicle.reminder.none')}
        />
      )}
      {reminders.map(({ id, kind, status, dueText }) => (
        <SummaryRow
          key={id}
          title={kind}
          subtitle={dueText}
          accessory={
            <Pill
              {...STATUS_PILLS[status]}
              label={t(`vehicle.reminder.status.${status}`)}
            />
          }
        />
      ))}
    </Card>
  );
}
