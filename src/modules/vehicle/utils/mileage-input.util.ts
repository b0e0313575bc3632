import {
  findMileageRefusal,
  MAX_ODOMETER_KM,
  needsMileageConfirmation,
  type MileageEntry,
  type MileageRefusal,
} from '@vanround/contract';

export type MileageLimits = Omit<MileageEntry, 'km'>;

export type MileageInput =
  | { status: 'empty' }
  | { status: 'refused'; reason: MileageRefusal | 'not_a_whole_number' }
  | { status: 'valid'; km: number; needsConfirmation: boolean };

// Plain digits, or groups of three with one kind of separator. "50120.5" and "50.12" do not match.
const WHOLE_NUMBER_PATTERN = /^(?:\d+|\d{1,3}([.,'’ ])\d{3}(?:\1\d{3})*)$/;

function parseKilometres(text: string): number | null {
  const digitGroups = text
    .replace(/km\s*$/i, '')
    .trim()
    .replace(/\s+/g, ' ')
    .replace(/ ?([.,]) ?/g, '$1');
  return WHOLE_NUMBER_PATTERN.test(digitGroups)
    ? Number(digitGroups.replace(/\D/g, ''))
    : null;
}

export function evaluateMileageInput(
  text: string,
  limits: MileageLimits,
): MileageInput {
  if (text.trim() === '') {
    return { status: 'empty' };
  }
  const km = parseKilometres(text);
  if (km === null) {
    return { status: 'refused', reason: 'not_a_whole_number' };
  }
  const reason =
    km > MAX_ODOMETER_KM
      ? 'mileage_too_high'
      : findMileageRefusal({ ...limits, km });
  return reason
    ? { status: 'refused', reason }
    : {
        status: 'valid',
        km,
        needsConfirmation: needsMileageConfirmation({ ...limits, km }),
      };
}
