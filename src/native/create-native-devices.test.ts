import { createNativeDevices } from './create-native-devices';
import { RouteMap } from './route-map.adapter';

function createDevices({ hasMapsKey = false } = {}) {
  return createNativeDevices({
    serverUrl: 'https://fleet.example',
    hasMapsKey,
    push: null,
  });
}

it('provides no map without a Maps key', () => {
  expect(createDevices().RouteMap).toBeNull();
});

it('provides the map with a Maps key', () => {
  expect(createDevices({ hasMapsKey: true }).RouteMap).toBe(RouteMap);
});

it('keeps the install marker out of the app storage', async () => {
  const { secrets, storage } = createDevices();
  await secrets.setSecret('session', 'token');
  expect(await storage.getAllKeys()).toEqual([]);
});

it('lists the language tags in order of preference', () => {
  expect(createDevices().getLanguageTags()).toEqual(['en-US', 'fr-FR']);
});
