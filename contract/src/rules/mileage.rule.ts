export const MAX_MILEAGE_INCREASE_KM = 2_000;
const UNCONFIRMED_MILEAGE_INCREASE_KM = 1_000;

export const MILEAGE_REFUSALS = [
  'mileage_below_start',
  'mileage_too_low',
  'mileage_too_high',
] as const;
export type MileageRefusal = (typeof MILEAGE_REFUSALS)[number];

export interface MileageEntry {
  km: number;
  currentKm: number;
  /** The shift's start mileage, when `km` is its end mileage. */
  startKm?: number | null;
}

export function findMileageRefusal({
  km,
  currentKm,
  startKm,
}: MileageEntry): MileageRefusal | null {
  if (startKm != null && km < startKm) {
    return 'mileage_below_start';
  }
  if (km < currentKm) {
    return 'mileage_too_low';
  }
  if (km > currentKm + MAX_MILEAGE_INCREASE_KM) {
    return 'mileage_too_high';
  }
  return null;
}

export function needsMileageConfirmation({
  km,
  currentKm,
}: MileageEntry): boolean {
  return km > currentKm + UNCONFIRMED_MILEAGE_INCREASE_KM;
}
