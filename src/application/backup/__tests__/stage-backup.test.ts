import { createHeader } from '@domain/backup/backup-header';
import { deriveKey } from '@domain/backup/passphrase';
import { serializeCollectionJson } from '@domain/export/collection-json';
import {
  createBackupBytes,
  createOptions,
  PASSPHRASE,
  restoreBackupBytes,
  snapshotStorage,
} from '@tests/support/backup-helpers';
import { seedPhoto, seedRecipe } from '@tests/support/seed-recipes';
import { createTestContext } from '@tests/support/test-device';
import { strToU8, zipSync } from 'fflate';
import { randomBytes } from 'node:crypto';
import { resolveFileUri } from '../../photos/photo-files';
import { encryptFile } from '../file-cipher';

jest.mock('@noble/hashes/pbkdf2.js', () => jest.requireActual('@tests/support/native-pbkdf2'));

const getChunkOffset = (chunkIndex: number) => 33 + chunkIndex * 262_144;

function flipByte(bytes: Uint8Array, index: number) {
  return bytes.with(index, bytes.at(index) ^ 1);
}

function reorderChunks(bytes: Uint8Array, chunkIndexes: number[]) {
  const chunks = chunkIndexes.map((index) => bytes.slice(getChunkOffset(index), getChunkOffset(index + 1)));
  return Buffer.concat([bytes.slice(0, getChunkOffset(0)), ...chunks]);
}

/** Encrypts a zip that the app did not build. */
async function encryptEntries(textsByPath: Record<string, string>) {
  const { fileSystem, random } = (await createTestContext()).context;
  const entries = Object.entries(textsByPath).map(([path, text]) => [path, strToU8(text)]);
  await fileSystem.writeBytes('zip', zipSync(Object.fromEntries(entries)));
  const header = createHeader(random);
  const key = await deriveKey(PASSPHRASE, header.salt);
  await encryptFile(fileSystem, { sourceUri: 'zip', targetUri: 'backup', key, header }, createOptions());
  return fileSystem.readBytes('backup');
}

async function expectRefusal(
  bytes,
  expectedKind: string,
  { passphrase = PASSPHRASE, availableByteCount = null } = {},
) {
  const target = await createTestContext();
  await seedRecipe(target.context, { photos: [await seedPhoto(target.context)] });
  target.context.fileSystem.getAvailableByteCount = () => availableByteCount;
  const expectedState = snapshotStorage(target.device);

  const result = await restoreBackupBytes(target, bytes, 'replace', { passphrase });

  expect(result.failure).toMatchObject({ kind: expectedKind });
  expect(snapshotStorage(target.device)).toEqual(expectedState);
}

describe('opening a backup', () => {
  let fourChunkBackup: Uint8Array;
  let collectionJson: string;

  beforeAll(async () => {
    const { context } = await createTestContext();
    const { photos } = await seedRecipe(context, { photos: [await seedPhoto(context)] });
    await context.fileSystem.writeBytes(resolveFileUri(context, photos[0].fileUri), randomBytes(900_000));
    fourChunkBackup = await createBackupBytes(context);
    collectionJson = serializeCollectionJson(await context.repositories.collection.readCollection());
  });

  it('changes nothing with a wrong passphrase', () =>
    expectRefusal(fourChunkBackup, 'decryptionFailed', { passphrase: 'tomato-41' }));

  it.each([
    ['a flipped version byte', (bytes) => flipByte(bytes, 9)],
    ['a flipped byte in the salt', (bytes) => flipByte(bytes, 12)],
    ['a flipped byte in the nonce prefix', (bytes) => flipByte(bytes, 30)],
    ['a flipped byte in a middle chunk', (bytes) => flipByte(bytes, getChunkOffset(2) + 7)],
    ['a flipped last byte', (bytes) => flipByte(bytes, -1)],
    ['a truncation by one byte', (bytes) => bytes.slice(0, -1)],
    ['a truncation at a chunk boundary', (bytes) => bytes.slice(0, getChunkOffset(3))],
    ['a truncation after the header', (bytes) => bytes.slice(0, getChunkOffset(0))],
    ['an appended byte', (bytes) => Buffer.concat([bytes, Uint8Array.of(0)])],
    ['swapped chunks', (bytes) => reorderChunks(bytes, [0, 2, 1, 3])],
    ['a removed chunk', (bytes) => reorderChunks(bytes, [0, 1, 3])],
  ])('changes nothing with %s', (_description, damageBytes) =>
    expectRefusal(damageBytes(fourChunkBackup), 'decryptionFailed'),
  );

  it.each([
    ['an empty file', ''],
    ['a CSV export', 'id,title,servings,tags,ingredients,steps,notes,sourceUrl'],
    ['a file of only the signature', 'KEEPSPOON'],
  ])('refuses %s as notABackup', (_description, text) => expectRefusal(strToU8(text), 'notABackup'));

  it('recognizes a newer format version', () => expectRefusal(fourChunkBackup.with(9, 2), 'backupTooNew'));

  it('refuses a backup of which two copies do not fit', () =>
    expectRefusal(fourChunkBackup, 'storageFull', { availableByteCount: 17 * 1024 * 1024 }));

  it('refuses a small zip that expands past the free space', async () => {
    const bytes = await encryptEntries({ 'collection.json': ' '.repeat(2_000_000) });

    await expectRefusal(bytes, 'storageFull', { availableByteCount: 17 * 1024 * 1024 });
  });

  it.each([
    ['no collection', () => ({ 'notes.txt': 'hello' }), 'backupIncomplete'],
    [
      'a truncated collection',
      () => ({ 'collection.json': collectionJson.slice(0, 50) }),
      'backupIncomplete',
    ],
    ['no file for a photo', () => ({ 'collection.json': collectionJson }), 'backupIncomplete'],
    ['a newer schemaVersion', () => ({ 'collection.json': '{"schemaVersion":2}' }), 'collectionTooNew'],
    [
      'a photo path outside the photo directory',
      () => ({ 'collection.json': collectionJson.replace('photos/', 'photos/../') }),
      'collectionInvalid',
    ],
  ])('refuses a zip with %s', async (_description, createEntries, expectedKind) =>
    expectRefusal(await encryptEntries(createEntries()), expectedKind),
  );

  it('stores no file that the collection does not name', async () => {
    const emptyJson = JSON.stringify({ ...JSON.parse(collectionJson), recipes: [] });
    const bytes = await encryptEntries({
      'collection.json': emptyJson,
      'SQLite/extra.db': 'x',
      'photos/extra.jpg': 'x',
    });
    const target = await createTestContext();

    const result = await restoreBackupBytes(target, bytes, 'replace');

    expect([result.status, target.device.listDocumentFiles()]).toEqual(['ok', []]);
  });

  it('accepts the passphrase in another Unicode form', async () => {
    const installation = await createTestContext();
    const bytes = await createBackupBytes(installation.context, 'crème brûlée 42');

    const result = await restoreBackupBytes(installation, bytes, 'merge', {
      passphrase: 'crème brûlée ４２'.normalize('NFD'),
    });

    expect(result.status).toBe('ok');
  });
});
