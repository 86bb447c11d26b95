import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode } from 'expo-file-system';

import { expoDocumentPicker } from '../expo-document-picker';
import { expoFileSystem as fileSystem } from '../expo-file-system';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

describe('pickDocument', () => {
  const asset = { uri: 'content://documents/document/7', name: 'recipes.csv', lastModified: 0 };

  it.each([
    [120, 120],
    [0, 0],
    [undefined, null],
  ])('reports the size %s as the byteCount %s', async (size, byteCount) => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [{ ...asset, size }] });

    expect(await expoDocumentPicker.pickDocument()).toEqual({ uri: asset.uri, name: asset.name, byteCount });
  });

  it('turns off the blocking cache copy', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

    await expoDocumentPicker.pickDocument();

    expect(getDocumentAsync).toHaveBeenLastCalledWith({ copyToCacheDirectory: false });
  });

  it('returns null when the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await expoDocumentPicker.pickDocument()).toBeNull();
  });
});

describe('saveToPickedDirectory', () => {
  const sourceUri = `${fileSystem.cacheDirectoryUri}Backup.keepspoon`;
  const pickedUri = `${fileSystem.documentDirectoryUri}picked/`;

  function rejectPicker(code: string): void {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(Object.assign(new Error(code), { code }));
  }

  function spyOnHandleWrites(): jest.SpyInstance<Promise<void>, [Uint8Array]> {
    const handle = new File(sourceUri).open(FileMode.ReadOnly);
    return jest.spyOn(Object.getPrototypeOf(handle) as typeof handle, 'writeBytes');
  }

  beforeEach(async () => {
    await fileSystem.writeText(sourceUri, 'new');
    const directory = new Directory(pickedUri);
    directory.create();
    // Unlike the native implementations, the library's mock of createFile does not percent-encode the name.
    jest.spyOn(directory, 'createFile').mockImplementation((name) => {
      const file = new File(directory, name);
      file.create();
      return file;
    });
    jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory);
  });

  afterEach(async () => {
    jest.restoreAllMocks();
    await fileSystem.deleteDirectory(pickedUri);
  });

  it('copies a large file completely, at most 1 MiB at a time', async () => {
    const bytes = new Uint8Array(2 * 1024 * 1024 + 5).map((_, index) => index % 251);
    await fileSystem.writeBytes(sourceUri, bytes);
    const writeBytes = spyOnHandleWrites();

    expect(await expoDocumentPicker.saveToPickedDirectory(sourceUri)).toBe('saved');

    expect(Buffer.compare(await fileSystem.readBytes(`${pickedUri}Backup.keepspoon`), bytes)).toBe(0);
    expect(writeBytes.mock.calls.map(([chunk]) => chunk.length)).toEqual([1024 * 1024, 1024 * 1024, 5]);
  });

  it('numbers the copy when its name is in use in any letter case', async () => {
    await fileSystem.writeText(`${pickedUri}Backup.keepspoon`, 'first');
    await fileSystem.writeText(`${pickedUri}backup%20(2).keepspoon`, 'second');

    await expoDocumentPicker.saveToPickedDirectory(sourceUri);

    expect(
      fileSystem.listDirectory(pickedUri).map(({ name, uri }) => [name, new File(uri).textSync()]),
    ).toEqual([
      ['Backup.keepspoon', 'first'],
      ['backup (2).keepspoon', 'second'],
      ['Backup (3).keepspoon', 'new'],
    ]);
  });

  it('lets an Android document provider create the file, without listing the directory', async () => {
    const directory = new Directory('content://documents/tree/primary%3ABackups');
    directory.create({ intermediates: true });
    const list = jest.spyOn(directory, 'list');
    jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory);

    await expoDocumentPicker.saveToPickedDirectory(sourceUri);

    const savedFile = new File(directory, 'Backup.keepspoon');
    expect([savedFile.textSync(), savedFile.type]).toEqual(['new', 'application/octet-stream']);
    expect(list).not.toHaveBeenCalled();
  });

  it('deletes only the partial copy when a write fails', async () => {
    await fileSystem.writeText(`${pickedUri}Backup.keepspoon`, 'first');
    spyOnHandleWrites().mockRejectedValue(new Error('ENOSPC'));

    await expect(expoDocumentPicker.saveToPickedDirectory(sourceUri)).rejects.toThrow('ENOSPC');

    expect(fileSystem.listDirectory(pickedUri)).toMatchObject([{ name: 'Backup.keepspoon' }]);
  });

  it.each(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])(
    'treats %s as cancellation',
    async (code) => {
      rejectPicker(code);

      expect(await expoDocumentPicker.saveToPickedDirectory(sourceUri)).toBe('cancelled');
    },
  );

  it('rejects on any other picker error', async () => {
    rejectPicker('ERR_PICKING_IN_PROGRESS');

    await expect(expoDocumentPicker.saveToPickedDirectory(sourceUri)).rejects.toThrow(
      'ERR_PICKING_IN_PROGRESS',
    );
  });
});
