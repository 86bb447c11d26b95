import { File } from 'expo-file-system';

import { expoFileSystem as fileSystem } from '../expo-file-system';

const directoryUri = `${fileSystem.cacheDirectoryUri}test/`;
const sourceUri = `${directoryUri}source.txt`;
const targetUri = `${directoryUri}nested/directory/target.txt`;

const encodeText = (text: string): Uint8Array => new TextEncoder().encode(text);

async function writeWithWriter(): Promise<void> {
  const writer = fileSystem.openWriter(targetUri);
  await writer.writeBytes(encodeText('Rös'));
  await writer.writeBytes(encodeText('ti'));
  await writer.close();
}

beforeEach(() => fileSystem.writeText(sourceUri, 'Rösti'));

afterEach(async () => {
  jest.restoreAllMocks();
  await fileSystem.deleteDirectory(directoryUri);
});

describe.each([
  ['writeText', () => fileSystem.writeText(targetUri, 'Rösti')],
  ['writeBytes', () => fileSystem.writeBytes(targetUri, encodeText('Rösti'))],
  ['writeBase64', () => fileSystem.writeBase64(targetUri, 'UsO2c3Rp')],
  ['openWriter', writeWithWriter],
  ['copyFile', () => fileSystem.copyFile(sourceUri, targetUri)],
  ['moveFile', () => fileSystem.moveFile(sourceUri, targetUri)],
])('%s', (_methodName, writeTarget) => {
  it('creates the parent directories', async () => {
    await writeTarget();

    expect(await fileSystem.readText(targetUri)).toBe('Rösti');
  });

  it('replaces a longer existing file', async () => {
    await fileSystem.writeText(targetUri, 'A longer previous text');

    await writeTarget();

    expect(await fileSystem.readText(targetUri)).toBe('Rösti');
  });
});

it.each([
  ['copyFile', true],
  ['moveFile', false],
] as const)('after %s, hasFile(sourceUri) is %s', async (methodName, expected) => {
  await fileSystem[methodName](sourceUri, targetUri);

  expect(fileSystem.hasFile(sourceUri)).toBe(expected);
});

it('reads the size, the bytes and the base64 form of a file', async () => {
  expect(fileSystem.getFileSize(sourceUri)).toBe(6);
  expect([...(await fileSystem.readBytes(sourceUri))]).toEqual([...encodeText('Rösti')]);
  expect(await fileSystem.readBase64(sourceUri)).toBe('UsO2c3Rp');
});

it('returns a short chunk only at the end of the file', async () => {
  const reader = fileSystem.openReader(sourceUri);
  const chunks = [await reader.readBytes(4), await reader.readBytes(4), await reader.readBytes(4)];
  reader.close();

  expect(chunks.map((chunk) => chunk.length)).toEqual([4, 2, 0]);
});

it('closes the handle and rejects when writeBytes fails', async () => {
  const handle = new File(sourceUri).open();
  jest.spyOn(handle, 'writeBytes').mockRejectedValue(new Error('ENOSPC'));
  const close = jest.spyOn(handle, 'close');
  jest.spyOn(File.prototype, 'open').mockReturnValue(handle);

  await expect(fileSystem.writeBytes(targetUri, encodeText('Rösti'))).rejects.toThrow('ENOSPC');
  expect(close).toHaveBeenCalledTimes(1);
});

it('lists files and directories with decoded names', async () => {
  const encodedUri = directoryUri + encodeURIComponent('100% pâté [#1].json');
  await fileSystem.moveFile(sourceUri, encodedUri);
  await fileSystem.writeText(targetUri, '');

  expect(fileSystem.listDirectory(directoryUri)).toMatchObject([
    { name: '100% pâté [#1].json', uri: encodedUri, isDirectory: false },
    { name: 'nested', isDirectory: true },
  ]);
});

it('keeps brackets encoded in the URI of a parent directory', async () => {
  const parentUri = `${directoryUri}Pie%20%5Beasy%5D/`;

  await fileSystem.writeText(`${parentUri}recipe.json`, '{}');

  expect(fileSystem.listDirectory(parentUri)).toMatchObject([{ name: 'recipe.json' }]);
});

it('lists nothing for a missing directory', () => {
  expect(fileSystem.listDirectory(`${directoryUri}missing/`)).toEqual([]);
});

it.each([
  ['deleteFile', targetUri],
  ['deleteDirectory', directoryUri],
] as const)('%s deletes, and does nothing the second time', async (methodName, uri) => {
  await fileSystem.writeText(targetUri, 'Rösti');

  await fileSystem[methodName](uri);
  await fileSystem[methodName](uri);

  expect(fileSystem.hasFile(targetUri)).toBe(false);
});
