import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { phone, PLATFORMS, setPlatform } from '../../test/native/fakes/phone';
import { createSecretStore } from './secret-store.adapter';

const getInstallStorage = () => createAsyncStorage('install');
const openSecretStore = () => createSecretStore(getInstallStorage());

beforeEach(() => openSecretStore().setSecret('session', 'token'));

it.each(PLATFORMS)(
  'resolves with null for a missing key on %s',
  async platform => {
    setPlatform(platform);
    expect(await openSecretStore().getSecret('missing')).toBeNull();
  },
);

it('keeps a secret across launches', async () => {
  expect(await openSecretStore().getSecret('session')).toBe('token');
});

it('discards the secrets of a previous install', async () => {
  await getInstallStorage().clear();
  expect(await openSecretStore().getSecret('session')).toBeNull();
});

it('keeps the secrets when reading the install marker fails', async () => {
  jest
    .spyOn(getInstallStorage(), 'getItem')
    .mockRejectedValueOnce(new Error('I/O error'));
  const secrets = openSecretStore();
  await expect(secrets.getSecret('session')).rejects.toThrow('I/O error');
  expect(await secrets.getSecret('session')).toBe('token');
});

it('rejects, rather than reporting no secret, while the keychain is locked', async () => {
  phone.isKeychainLocked = true;
  await expect(openSecretStore().getSecret('session')).rejects.toMatchObject({
    code: '-25308',
  });
});
