import { phone, PLATFORMS, setPlatform } from '../../test/native/fakes/phone';
import { permissions } from './permissions.adapter';

const PERMISSION_NAMES = ['camera', 'location', 'notifications'] as const;

describe.each(PLATFORMS)('on %s', platform => {
  beforeEach(() => setPlatform(platform));

  it.each(PERMISSION_NAMES)('checks %s without prompting', async name => {
    expect(await permissions.checkPermission(name)).toBe(false);
  });

  it.each(PERMISSION_NAMES)(
    'reports %s as granted after a prompt',
    async name => {
      expect(await permissions.requestPermission(name)).toBe(true);
      expect(await permissions.checkPermission(name)).toBe(true);
    },
  );

  it('reports a refused prompt', async () => {
    phone.refusedPermissions.add(`${platform}.permission.CAMERA`);
    expect(await permissions.requestPermission('camera')).toBe(false);
  });
});

it('accepts approximate location on Android', async () => {
  setPlatform('android');
  phone.refusedPermissions.add('android.permission.ACCESS_FINE_LOCATION');
  expect(await permissions.requestPermission('location')).toBe(true);
});

it('does not prompt again after approximate location was granted', async () => {
  setPlatform('android');
  phone.grantedPermissions.add('android.permission.ACCESS_COARSE_LOCATION');
  await permissions.requestPermission('location');
  expect(phone.promptedPermissions).toEqual([]);
});

it('requests only foreground location on iOS', async () => {
  await permissions.requestPermission('location');
  expect([...phone.grantedPermissions]).toEqual([
    'ios.permission.LOCATION_WHEN_IN_USE',
  ]);
});
