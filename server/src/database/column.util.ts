import { customType, uuid } from 'drizzle-orm/pg-core';
import { toTimestamp } from '../shared/time.util';

/** A `timestamptz` that is read and written as an ISO 8601 string in UTC. */
export const isoTimestamp = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  // A prepared statement also passes null through this function.
  toDriver: value => value && toTimestamp(value),
  fromDriver: toTimestamp,
});

/** The columns of a record that names photos, which are uploaded after it. */
export const photoOwnerColumns = {
  photoIds: uuid().array().notNull(),
  pendingPhotoIds: uuid().array().notNull(),
};
