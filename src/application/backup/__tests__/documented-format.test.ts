import { parseCollectionJson } from '@domain/export/collection-json';
import { createBackupBytes } from '@tests/support/backup-helpers';
import { seedCollection } from '@tests/support/seed-collection';
import { createTestContext } from '@tests/support/test-device';
import { strFromU8, unzipSync } from 'fflate';
import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { resolveFileUri } from '../../photos/photo-files';

function readCodeBlock(language: string) {
  const page = readFileSync(join(__dirname, '../../../../docs/file-formats.md'), 'utf8');
  return new RegExp(`^\`{3}${language}$(.*?)^\`{3}$`, 'ms').exec(page)[1];
}

describe('docs/file-formats.md', () => {
  it('has a node:crypto function that decrypts a backup of several chunks', async () => {
    const { device, context } = await createTestContext();
    const { rice } = await seedCollection(context);
    const [{ fileUri }] = rice.photos;
    const photoBytes = randomBytes(600_000);
    await context.fileSystem.writeBytes(resolveFileUri(context, fileUri), photoBytes);
    const passphrase = 'crème brûlée ４２'.normalize('NFD');
    const decryptBackup = new Function('require', `${readCodeBlock('js')}; return decryptBackup;`)(require);

    const entries = unzipSync(decryptBackup(await createBackupBytes(context, passphrase), passphrase));

    expect(Object.keys(entries).sort()).toEqual(['collection.json', ...device.listDocumentFiles()]);
    expect(photoBytes.equals(entries[fileUri])).toBe(true);
    expect(JSON.parse(strFromU8(entries['collection.json'])).recipes).toContainEqual(rice);
  });

  it('has a JSON example that the app reads', async () => {
    expect((await parseCollectionJson(JSON.parse(readCodeBlock('json')))).status).toBe('ok');
  });
});
