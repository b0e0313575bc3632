import type { DeviceDetails, NotificationSettings } from '@vanround/contract';
import { index, integer, json, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { sessions } from '../auth/session.table';
import { drivers } from '../driver/driver.table';

export const devices = pgTable(
  'devices',
  {
    installId: uuid().primaryKey(),
    driverId: uuid()
      .notNull()
      .references(() => drivers.id),
    /** Pushes stop when this session ends. */
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id),
    details: json().$type<DeviceDetails>().notNull(),
    pushToken: text(),
    notifications: json().$type<NotificationSettings>().notNull(),
    unsentCount: integer().notNull(),
  },
  table => [
    index().on(table.driverId),
    // A token can be longer than a B-tree entry.
    index().using('hash', table.pushToken),
  ],
);
