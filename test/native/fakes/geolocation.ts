import { isAndroid, phone } from './phone';

const CACHED_POSITION_AGE_MS = 60_000;

export default {
  getCurrentPosition(onSuccess: any, onError: any, options: any) {
    const {
      maximumAge = Infinity,
      timeout = Infinity,
      showLocationDialog = true,
      forceRequestLocation = false,
    } = options;

    if (
      ![...phone.grantedPermissions].some(name => name.includes('LOCATION'))
    ) {
      return onError({ code: 1, message: 'Location permission not granted.' });
    }
    if (phone.cachedPosition && CACHED_POSITION_AGE_MS < maximumAge) {
      return onSuccess({ coords: phone.cachedPosition });
    }
    if (isAndroid() && !phone.areLocationSettingsSatisfied) {
      if (showLocationDialog) {
        // The request waits for the dialog, without a timeout.
        return;
      }
      if (!forceRequestLocation) {
        return onError({
          code: 5,
          message: 'Location settings are not satisfied.',
        });
      }
    }
    if (phone.position) {
      return onSuccess({ coords: phone.position });
    }
    if (timeout < Infinity) {
      onError({ code: 3, message: 'Location request timed out.' });
    }
  },
};
