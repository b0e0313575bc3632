import { phone, PLATFORMS, setPlatform } from '../../test/native/fakes/phone';
import { fileStore } from './file-store.adapter';

const PHOTO_PATH = 'driver/photo.jpg';

describe.each(PLATFORMS)('on %s', platform => {
  beforeEach(async () => {
    setPlatform(platform);
    await fileStore.writeFile(PHOTO_PATH, btoa('abc'));
  });

  it('reports the decoded size of a file', async () => {
    expect(await fileStore.getFileSize(PHOTO_PATH)).toBe(3);
  });

  it('reports null as the size of a missing file', async () => {
    expect(await fileStore.getFileSize('driver/missing.jpg')).toBeNull();
  });

  it('hashes a file with SHA-256', async () => {
    expect(await fileStore.hashFile(PHOTO_PATH)).toBe(
      'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
    );
  });

  it('lists files with a numeric modification time', async () => {
    expect(await fileStore.listFiles('driver')).toEqual([
      { name: 'photo.jpg', modifiedAtMs: expect.any(Number) },
    ]);
  });

  it('omits subdirectories from a listing', async () => {
    await fileStore.writeFile('driver/nested/photo.jpg', '');
    expect(await fileStore.listFiles('driver')).toHaveLength(1);
  });

  it('lists a missing directory as empty', async () => {
    expect(await fileStore.listFiles('other-driver')).toEqual([]);
  });

  it('deletes a file', async () => {
    await fileStore.deleteFile(PHOTO_PATH);
    expect(phone.files.size).toBe(0);
  });

  it('resolves when the file to delete is missing', async () => {
    await expect(fileStore.deleteFile('missing.jpg')).resolves.toBeUndefined();
  });

  it('rejects when an existing file cannot be deleted', async () => {
    phone.isFileSystemReadOnly = true;
    await expect(fileStore.deleteFile(PHOTO_PATH)).rejects.toThrow(
      'Failed to delete',
    );
  });
});

it('excludes the photo directory from iOS backups', async () => {
  await fileStore.writeFile(PHOTO_PATH, '');
  expect([...phone.backupExclusions]).toEqual([
    '/container/1/Documents/photos',
  ]);
});

it('resolves paths against the current iOS container', () => {
  phone.containerDirectory = '/container/2';
  expect(fileStore.getFileUri(PHOTO_PATH)).toBe(
    'file:///container/2/Documents/photos/driver/photo.jpg',
  );
});
