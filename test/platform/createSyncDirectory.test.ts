import { File } from 'expo-file-system';

import { createAndroidSyncDirectory } from '@/platform/phone/createAndroidSyncDirectory';
import { createIosSyncDirectory } from '@/platform/phone/createIosSyncDirectory';

const mockIosModule = { pickDirectory: jest.fn(), listFiles: jest.fn() };
const mockPickDirectory = jest.fn();
const mockDirectory = { exists: true, list: jest.fn(), createFile: jest.fn() };
const mockFile = {
  size: 10,
  type: 'application/octet-stream',
  bytes: async () => Uint8Array.of(1),
};

jest.mock('expo', () => ({ requireNativeModule: () => mockIosModule }));
jest.mock('expo-application', () => ({}));
jest.mock('expo-file-system', () => ({
  Directory: Object.assign(
    jest.fn(() => mockDirectory),
    { pickDirectoryAsync: () => mockPickDirectory() },
  ),
  File: jest.fn(() => mockFile),
}));

describe('iOS', () => {
  const directory = createIosSyncDirectory('iPhone');

  it('lists each sync file once under its real name, downloaded or not', async () => {
    const fileNames = [
      'a.vialnote',
      '.a.vialnote.icloud',
      '.b.vialnote.icloud',
      '._c.vialnote',
      'photo.jpg',
    ];
    mockIosModule.listFiles.mockResolvedValue({ bookmark: 'renewed', fileNames });

    expect(await directory.listFiles('stale')).toEqual({
      fileKeys: ['a.vialnote', 'b.vialnote'],
      handle: 'renewed',
    });
  });

  it('reports a cancelled picker as null', async () => {
    mockIosModule.pickDirectory.mockResolvedValue(undefined);

    expect(await directory.pickDirectory()).toBeNull();
  });
});

describe('Android', () => {
  const directory = createAndroidSyncDirectory('Pixel');

  it.each([
    ['content://com.android.externalstorage.documents/tree/primary%3ASync%2FVialnote/', 'Vialnote'],
    ['content://org.nextcloud.documents/tree/5d41402abc%2F4821/', 'Chosen folder'],
    ['content://provider.example/tree/5d41402abc/', 'Chosen folder'],
  ])('names the directory %s', async (uri, name) => {
    mockPickDirectory.mockResolvedValue({ uri });

    expect(await directory.pickDirectory()).toEqual({ handle: uri, name });
  });

  it('reports a cancelled picker as null', async () => {
    mockPickDirectory.mockRejectedValue({ code: 'ERR_PICKER_CANCELLED' });

    expect(await directory.pickDirectory()).toBeNull();
  });

  it('leaves hidden files out of the listing', async () => {
    const uris = ['primary%3ASync%2Fa.vialnote', 'primary%3ASync%2F.nomedia'];
    mockDirectory.list.mockReturnValue(
      uris.map((uri) => Object.assign(Object.create(File.prototype), { uri })),
    );

    expect((await directory.listFiles('content://tree')).fileKeys).toEqual([uris[0]]);
  });

  it('rejects a missing directory, which the framework would list as empty', async () => {
    mockDirectory.exists = false;

    await expect(directory.listFiles('content://tree')).rejects.toThrow('does not exist');
  });

  it("does not read the user's photos", async () => {
    mockFile.type = 'image/jpeg';

    expect(await directory.readFile('content://tree', 'content://photo')).toBeNull();
  });

  it('deletes a file that the provider stored incompletely', async () => {
    const file = { write: jest.fn(), bytes: async () => new Uint8Array(1), delete: jest.fn() };
    mockDirectory.createFile.mockReturnValue(file);

    await expect(
      directory.createFile('content://tree', 'a.vialnote', new Uint8Array(2)),
    ).rejects.toThrow('1 of 2 bytes');
    expect(file.delete).toHaveBeenCalled();
  });
});
