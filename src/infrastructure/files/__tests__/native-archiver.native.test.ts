import { DeviceEventEmitter, NativeModules } from 'react-native';

import { expoFileSystem as fileSystem } from '../expo-file-system';
import { nativeArchiver } from '../native-archiver';

// The library's JavaScript runs unchanged on top of this mock of its native module.
const nativeModule = {
  zipFiles: jest.fn(),
  unzip: jest.fn(),
  listContents: jest.fn(),
  cancel: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};

const directoryUri = 'file:///mock/cache/My%20r%C3%B6sti/';
const zipUri = 'file:///mock/cache/output/100%25.zip';
const { signal } = new AbortController();

function emitProgress(progress: number): void {
  DeviceEventEmitter.emit('zipArchiveProgressEvent', { progress, filePath: '' });
}

beforeEach(() => {
  Object.values(nativeModule).forEach((method) => method.mockReset());
  nativeModule.cancel.mockResolvedValue(undefined);
  NativeModules.RNZipArchive = nativeModule;
});

it('passes decoded paths and compression level 0 to the native zip', async () => {
  await nativeArchiver.createZip(directoryUri, zipUri, { signal });

  expect(nativeModule.zipFiles).toHaveBeenCalledWith(
    ['/mock/cache/My rösti/'],
    '/mock/cache/output/100%.zip',
    0,
  );
});

it('deletes an existing archive before zipping', async () => {
  await fileSystem.writeText(zipUri, 'previous archive');
  nativeModule.zipFiles.mockImplementation(() => fileSystem.hasFile(zipUri));

  await nativeArchiver.createZip(directoryUri, zipUri, { signal });

  expect(nativeModule.zipFiles).toHaveReturnedWith(false);
});

it('passes decoded paths to the native unzip', async () => {
  await nativeArchiver.extractZip(zipUri, directoryUri, { signal });

  expect(nativeModule.unzip).toHaveBeenCalledWith(
    '/mock/cache/output/100%.zip',
    '/mock/cache/My rösti/',
    'UTF-8',
    null,
  );
});

it('lists the path and uncompressed size of each entry', async () => {
  nativeModule.listContents.mockResolvedValue([{ path: 'a.json', size: 4096 }]);

  expect(await nativeArchiver.listEntries(zipUri)).toEqual([{ path: 'a.json', byteCount: 4096 }]);
  expect(nativeModule.listContents).toHaveBeenCalledWith('/mock/cache/output/100%.zip', 'UTF-8');
});

it('settles an aborted extraction only when the native call does', async () => {
  const controller = new AbortController();
  nativeModule.unzip.mockImplementation(async () => {
    controller.abort();
    throw new Error('Native extraction stopped');
  });

  await expect(nativeArchiver.extractZip(zipUri, directoryUri, controller)).rejects.toThrow(
    'Native extraction stopped',
  );
});

describe.each([
  ['createZip', nativeModule.zipFiles, directoryUri, zipUri],
  ['extractZip', nativeModule.unzip, zipUri, directoryUri],
] as const)('%s', (methodName, nativeMethod, sourceUri, targetUri) => {
  it('reports each whole percent once, and nothing after it has finished', async () => {
    const onProgress = jest.fn();
    nativeMethod.mockImplementation(async () => [0, NaN, 0.5, 0.501, 1].forEach(emitProgress));

    await nativeArchiver[methodName](sourceUri, targetUri, { signal, onProgress });
    emitProgress(0.25);

    expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
  });

  it('rejects with the native error', async () => {
    nativeMethod.mockRejectedValue(new Error('ENOSPC'));

    await expect(nativeArchiver[methodName](sourceUri, targetUri, { signal })).rejects.toThrow('ENOSPC');
  });

  it('does not start with an aborted signal', async () => {
    const controller = new AbortController();
    controller.abort();

    await expect(nativeArchiver[methodName](sourceUri, targetUri, controller)).rejects.toThrow();
    expect(nativeMethod).not.toHaveBeenCalled();
  });

  it('cancels the native call on abort, and rejects even if that call completes', async () => {
    const controller = new AbortController();
    nativeMethod.mockImplementation(async () => controller.abort());

    await expect(nativeArchiver[methodName](sourceUri, targetUri, controller)).rejects.toThrow();
    expect(nativeModule.cancel).toHaveBeenCalledTimes(1);
  });
});

it('can be imported without the native module, as in Expo Go, and rejects on use', async () => {
  delete NativeModules.RNZipArchive;

  await jest.isolateModulesAsync(async () => {
    const isolated = jest.requireActual<typeof import('../native-archiver')>('../native-archiver');

    await expect(isolated.nativeArchiver.listEntries(zipUri)).rejects.toThrow('Native module not found');
  });
});
