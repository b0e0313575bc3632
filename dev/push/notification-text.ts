import type { PushMessage } from '@vanround/contract';

/** A push message holds ids only, so the visible text depends on its type alone. */
export const NOTIFICATION_TEXT: Record<
  PushMessage['type'],
  { title: string; body: string }
> = {
  job: { title: 'Job update', body: 'Tap to open the job.' },
  shift: { title: 'Shift update', body: 'Dispatch changed your shift.' },
  tip: { title: 'New tip', body: 'Tap to read it.' },
};
