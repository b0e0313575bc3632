import { phone, setPlatform } from '../../test/native/fakes/phone';
import { locationProvider } from './location.adapter';

const CURRENT_POSITION = { lat: 53.55, lng: 9.99, accuracyM: 8 };
const getPosition = () => locationProvider.getCurrentPosition(10_000);

beforeEach(() => {
  setPlatform('android');
  phone.grantedPermissions.add('android.permission.ACCESS_COARSE_LOCATION');
});

it('takes a fresh fix instead of a cached one', async () => {
  phone.cachedPosition = { latitude: 1, longitude: 2, accuracy: 3 };
  expect(await getPosition()).toEqual(CURRENT_POSITION);
});

it('takes a fix without the location settings dialog', async () => {
  phone.areLocationSettingsSatisfied = false;
  expect(await getPosition()).toEqual(CURRENT_POSITION);
});

it('rejects when no fix arrives before the timeout', async () => {
  phone.position = null;
  await expect(getPosition()).rejects.toThrow('Geolocation error 3');
});

it('rejects without permission', async () => {
  phone.grantedPermissions.clear();
  await expect(getPosition()).rejects.toThrow('Geolocation error 1');
});
