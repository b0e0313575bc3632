// Machine-translated from English.
import type { Section } from '../section.interface';

export const mileage: Section<'de', 'mileage'> = {
  unit: 'km',
  unitWithIncrease: 'km · +{{km, number}}',
  distance: '{{km, number}}\u00a0km',
  lastReading: 'Letzter Stand: {{km, number}}\u00a0km',
  error: {
    not_a_whole_number: 'Gib ganze Kilometer ein, etwa {{currentKm, number}}',
    mileage_too_low:
      'Das ist weniger als der letzte Stand von {{currentKm, number}}\u00a0km',
    mileage_below_start:
      'Das ist weniger als der Stand bei Beginn: {{startKm, number}}\u00a0km',
    mileage_too_high:
      'Das sind über {{maxIncreaseKm, number}}\u00a0km mehr als der letzte Stand von {{currentKm, number}}\u00a0km',
  },
  confirm: {
    title: 'Stimmen {{km, number}}\u00a0km?',
    message: 'Das sind {{km, number}}\u00a0km mehr als der letzte Stand.',
    accept: 'Ja, stimmt',
    change: 'Ändern',
  },
};
