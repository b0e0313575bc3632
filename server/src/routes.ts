import { authRoutes } from './auth/auth.routes';
import { bootstrapRoutes } from './bootstrap/bootstrap.routes';
import { deviceRoutes } from './device/device.routes';
import { driverRoutes } from './driver/driver.routes';
import { eventRoutes } from './event/event.routes';
import { fleetRoutes } from './fleet/fleet.routes';
import type { Route } from './http/route';
import { incidentRoutes } from './incident/incident.routes';
import { jobRoutes } from './job/job.routes';
import { mileageRoutes } from './mileage/mileage.routes';
import { photoRoutes } from './photo/photo.routes';
import { reminderRoutes } from './reminder/reminder.routes';
import { reportRoutes } from './report/report.routes';
import { shiftRoutes } from './shift/shift.routes';
import { stopRoutes } from './stop/stop.routes';
import { createSystemRoutes } from './system/system.routes';
import { tipRoutes } from './tip/tip.routes';
import { vehicleRoutes } from './vehicle/vehicle.routes';

export function createRoutes(): Route[] {
  const apiRoutes = [
    ...photoRoutes,
    ...shiftRoutes,
    ...incidentRoutes,
    ...reportRoutes,
    ...bootstrapRoutes,
    ...authRoutes,
    ...deviceRoutes,
    ...jobRoutes,
    ...stopRoutes,
    ...mileageRoutes,
    ...tipRoutes,
    ...eventRoutes,
    ...fleetRoutes,
    ...driverRoutes,
    ...vehicleRoutes,
    ...reminderRoutes,
  ];
  return [...apiRoutes, ...createSystemRoutes(apiRoutes)];
}
