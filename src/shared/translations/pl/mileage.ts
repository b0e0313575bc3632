// Machine-translated from English.
import type { Section } from '../section.interface';

export const mileage: Section<'pl', 'mileage'> = {
  unit: 'km',
  unitWithIncrease: 'km · +{{km, number}}',
  distance: '{{km, number}}\u00a0km',
  lastReading: 'Ostatni odczyt: {{km, number}}\u00a0km',
  error: {
    not_a_whole_number: 'Wpisz pełne kilometry, np. {{currentKm, number}}',
    mileage_too_low:
      'To mniej niż ostatni odczyt: {{currentKm, number}}\u00a0km',
    mileage_below_start:
      'To mniej niż przebieg początkowy: {{startKm, number}}\u00a0km',
    mileage_too_high:
      'To o ponad {{maxIncreaseKm, number}}\u00a0km więcej niż ostatni odczyt: {{currentKm, number}}\u00a0km',
  },
  confirm: {
    title: 'Na pewno {{km, number}}\u00a0km?',
    message: 'To o {{km, number}}\u00a0km więcej niż ostatni odczyt.',
    accept: 'Tak, zgadza się',
    change: 'Popraw',
  },
};
