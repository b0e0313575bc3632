/** `name` is a slice name or `outboxItem`. A migration returns the values that it does not change. */
export type Migration = (name: string, value: object) => object;

/** Entry N upgrades version N + 1 to N + 2. Append one for each change to a stored shape. */
const MIGRATIONS: readonly Migration[] = [];

export const STORE_VERSION = MIGRATIONS.length + 1;

export class NewerStoreVersionError extends Error {}

export function migrateValue(
  name: string,
  value: object,
  storedVersion: unknown,
  migrations = MIGRATIONS,
): object {
  const currentVersion = migrations.length + 1;
  if (typeof storedVersion !== 'number' || storedVersion < 1) {
    throw new Error(
      `Stored value "${name}" has the invalid version ${storedVersion}`,
    );
  }
  if (storedVersion > currentVersion) {
    throw new NewerStoreVersionError(
      `Stored value "${name}" has version ${storedVersion}; this build reads up to ${currentVersion}`,
    );
  }
  return migrations
    .slice(storedVersion - 1)
    .reduce(
      (migratedValue, migration) => migration(name, migratedValue),
      value,
    );
}

export function getDriverKeyPrefix(driverId: string): string {
  return `driver/${driverId}/`;
}
