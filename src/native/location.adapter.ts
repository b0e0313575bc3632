import Geolocation from 'react-native-geolocation-service';
import type { LocationProvider } from '../core/devices';

export const locationProvider: LocationProvider = {
  getCurrentPosition: timeoutMs =>
    new Promise((resolve, reject) => {
      Geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({
            lat: coords.latitude,
            lng: coords.longitude,
            accuracyM: coords.accuracy,
          }),
        ({ code, message }) =>
          reject(new Error(`Geolocation error ${code}: ${message}`)),
        {
          enableHighAccuracy: true,
          timeout: timeoutMs,
          maximumAge: 0,
          // Android's timeout would not start until its settings dialog is closed.
          showLocationDialog: false,
          forceRequestLocation: true,
        },
      );
    }),
};
