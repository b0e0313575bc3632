// Machine-translated from English.
import type { Section } from '../section.interface';

export const mileage: Section<'ro', 'mileage'> = {
  unit: 'km',
  unitWithIncrease: 'km · +{{km, number}}',
  distance: '{{km, number}}\u00a0km',
  lastReading: 'Ultima citire: {{km, number}}\u00a0km',
  error: {
    not_a_whole_number:
      'Scrie kilometri întregi, de exemplu {{currentKm, number}}',
    mileage_too_low: 'Este sub ultima citire, de {{currentKm, number}}\u00a0km',
    mileage_below_start:
      'Este sub kilometrajul inițial, de {{startKm, number}}\u00a0km',
    mileage_too_high:
      'Depășește cu peste {{maxIncreaseKm, number}}\u00a0km ultima citire, de {{currentKm, number}}\u00a0km',
  },
  confirm: {
    title: 'Sigur {{km, number}}\u00a0km?',
    message: 'Sunt cu {{km, number}}\u00a0km mai mult decât la ultima citire.',
    accept: 'Da, e corect',
    change: 'Corectează',
  },
};
