import { expect, test } from 'vitest';
import {
  migrateValue,
  NewerStoreVersionError,
  type Migration,
} from './store-format';

function createMigration(label: string): Migration {
  return (name, value: any) =>
    name === 'snapshot' ? { applied: [...value.applied, label] } : value;
}

const MIGRATIONS = [createMigration('1 to 2'), createMigration('2 to 3')];

test.each([
  [1, ['1 to 2', '2 to 3']],
  [2, ['2 to 3']],
  [3, []],
])('a value of version %i gets the migrations %j', (version, applied) => {
  expect(
    migrateValue('snapshot', { applied: [] }, version, MIGRATIONS),
  ).toEqual({ applied });
});

test('a migration receives the name of the value', () => {
  const item = { id: 'item' };
  expect(migrateValue('outboxItem', item, 1, MIGRATIONS)).toBe(item);
});

test('a value from a newer build is refused', () => {
  expect(() => migrateValue('snapshot', {}, 4, MIGRATIONS)).toThrow(
    NewerStoreVersionError,
  );
});

test.each([undefined, '1', 0, -1])('the version %j is invalid', version => {
  expect(() => migrateValue('snapshot', {}, version, MIGRATIONS)).toThrow(
    'invalid version',
  );
});
