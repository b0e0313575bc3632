import type { ShiftRefusal } from '../schemas/shift.schema';

interface ShiftStartFacts {
  driverHasOpenShift: boolean;
  isVehicleAssigned: boolean;
  isVehicleOutOfService: boolean;
  isVehicleInUseByAnotherDriver: boolean;
}

/** Returns the first reason why the shift may not start, or null if it may. */
export function findShiftRefusal(facts: ShiftStartFacts): ShiftRefusal | null {
  if (facts.driverHasOpenShift) {
    return 'shift_already_open';
  }
  if (!facts.isVehicleAssigned) {
    return 'vehicle_not_assigned';
  }
  if (facts.isVehicleOutOfService) {
    return 'vehicle_out_of_service';
  }
  if (facts.isVehicleInUseByAnotherDriver) {
    return 'vehicle_in_use';
  }
  return null;
}
