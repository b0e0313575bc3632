export const mileage = {
  unit: 'km',
  unitWithIncrease: 'km · +{{km, number}}',
  distance: '{{km, number}} km',
  lastReading: 'Last reading: {{km, number}} km',
  error: {
    not_a_whole_number: 'Enter whole kilometres, such as {{currentKm, number}}',
    mileage_too_low:
      'That is below the last reading of {{currentKm, number}} km',
    mileage_below_start:
      'That is below the start mileage of {{startKm, number}} km',
    mileage_too_high:
      'That is over {{maxIncreaseKm, number}} km above the last reading of {{currentKm, number}} km',
  },
  confirm: {
    title: 'Is {{km, number}} km right?',
    message: 'That is {{km, number}} km more than the last reading.',
    accept: 'Yes, it is right',
    change: 'Change it',
  },
};
