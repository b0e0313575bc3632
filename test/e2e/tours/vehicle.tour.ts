import { getFleetDate } from '../../../dev/fleet/fleet-client';
import { getCard, getTab } from '../flows/navigation.flow';
import type { Tour } from './tour.interface';

export const visitVehicles: Tour = async ({ phone, fleet, inspectScreen }) => {
  const { vehicle } = fleet;
  const dueVehicle = await fleet.addVehicle({
    plate: 'HH-NL 117',
    tuvValidUntil: getFleetDate(24),
  });
  const expiredVehicle = await fleet.addVehicle({
    plate: 'HH-NL 88',
    tuvValidUntil: getFleetDate(-12),
  });
  await fleet.dispatch.patch(`/vehicles/${expiredVehicle.id}`, {
    status: 'out_of_service',
  });
  await fleet.addReminder(vehicle.id, { dueKm: 50_800 });
  await fleet.addReminder(vehicle.id, {
    kind: 'Brake check',
    dueDate: getFleetDate(-3),
  });
  await phone.signIn(
    await fleet.addDriver({
      vehicleIds: [vehicle.id, dueVehicle.id, expiredVehicle.id],
    }),
  );

  await getTab(phone, 'Vehicles').click();
  await inspectScreen('3 assigned');
  await getCard(phone, vehicle.plate).click();
  await inspectScreen('Service reminders');
  await phone.tapButton('Update mileage');
  await phone.getField('Odometer reading').fill('49900');
  await phone.tapButton('Save mileage');
  await inspectScreen(/^That is below the last reading/);
  await phone.tapButton('Back');
  await inspectScreen('Discard this reading?');
  await phone.tapButton('Stay here');
  await phone.getField('Odometer reading').fill('51200');
  await phone.tapButton('Save mileage');
  await inspectScreen('Yes, it is right');
  await phone.setAirplaneMode(true);
  await phone.tapButton('Yes, it is right');
  await inspectScreen('Waiting to send');
};
