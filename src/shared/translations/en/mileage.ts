export const mileage = {
  unit: 'km',
  unitWithIncrease: 'km · +{{km, number}}',
  distance: '{{km, number}}\u00a0km',
  lastReading: 'Last reading: {{km, number}}\u00a0km',
  error: {
    not_a_whole_number: 'Enter whole kilometres, such as {{currentKm, number}}',
    mileage_too_low:
      'That is below the last reading of {{currentKm, number}}\u00a0km',
    mileage_below_start:
      'That is below the start mileage of {{startKm, number}}\u00a0km',
    mileage_too_high:
      'That is over {{maxIncreaseKm, number}}\u00a0km above the last reading of {{currentKm, number}}\u00a0km',
  },
  confirm: {
    title: 'Is {{km, number}}\u00a0km right?',
    message: 'That is {{km, number}}\u00a0km more than the last reading.',
    accept: 'Yes, it is right',
    change: 'Change it',
  },
};
