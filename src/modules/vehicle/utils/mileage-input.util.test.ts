import fc from 'fast-check';
import { expect, it } from 'vitest';
import { evaluateMileageInput } from './mileage-input.util';

const LIMITS = { currentKm: 50_000 };

it.each([
  '50120',
  '50.120',
  '50,120',
  '50 120',
  '50\u00a0120',
  "50'120",
  ' 50120 ',
  '50.120 KM',
  '050120',
])('reads %j as 50120', text => {
  expect(evaluateMileageInput(text, LIMITS)).toEqual({
    status: 'valid',
    km: 50_120,
    needsConfirmation: false,
  });
});

it.each(['50120.5', '50,12', '50.120,500', '-50120', '5e4', 'km', 'fifty'])(
  'refuses %j as not a whole number',
  text => {
    expect(evaluateMileageInput(text, LIMITS)).toEqual({
      status: 'refused',
      reason: 'not_a_whole_number',
    });
  },
);

it('treats whitespace as an empty field', () => {
  expect(evaluateMileageInput('  ', LIMITS)).toEqual({ status: 'empty' });
});

it('refuses a value that the API cannot store', () => {
  expect(evaluateMileageInput('10000000', { currentKm: 9_999_999 })).toEqual({
    status: 'refused',
    reason: 'mileage_too_high',
  });
});

it('reads any mileage as each supported locale formats it', () => {
  fc.assert(
    fc.property(
      fc.nat(9_999_999),
      fc.constantFrom('en-GB', 'de-DE', 'pl-PL', 'ro-RO'),
      (km, locale) => {
        expect(
          evaluateMileageInput(km.toLocaleString(locale), { currentKm: km }),
        ).toMatchObject({ status: 'valid', km });
      },
    ),
  );
});
