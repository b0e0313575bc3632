import type { Devices } from '../../core/devices';
import { createRequiredContext } from './required-context.util';

export const [DevicesProvider, useDevices] =
  createRequiredContext<Devices>('Devices');
