import { createRequiredContext } from '../../../shared/context/required-context.util';
import type { DriverContext } from '../interfaces/driver-context.interface';

const [DriverContextProvider, useBaseDriverContext] =
  createRequiredContext<DriverContext>('Driver');

export { DriverContextProvider };

/** As with `useSelector`, the caller names the slices that it expects in the store. */
export function useDriverContext<FeatureState = unknown>() {
  return useBaseDriverContext() as DriverContext<FeatureState>;
}
