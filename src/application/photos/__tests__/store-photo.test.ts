import { createFakeImage } from '@dev/fakes/fake-image-encoder';
import { createTestContext } from '@tests/support/test-device';
import { unwrapResult } from '@tests/support/unwrap-result';
import { storePhoto } from '../store-photo';

const SOURCE_URI = 'content://gallery/1';

async function createPhotoContext(bytes = createFakeImage('dish', { width: 4032, height: 3024 })) {
  const { device, context } = await createTestContext();
  device.files.set(SOURCE_URI, bytes);
  return { device, storeSource: () => storePhoto(context, SOURCE_URI, { isSource: false }) };
}

describe('storePhoto', () => {
  it('writes the photo and its thumbnail', async () => {
    const { device, storeSource } = await createPhotoContext();

    const { id } = unwrapResult(await storeSource());

    expect(device.listDocumentFiles()).toEqual([`photos/${id}.jpg`, `photos/${id}.thumb.jpg`]);
  });

  it('returns the size of the stored file', async () => {
    const { storeSource } = await createPhotoContext();

    expect(unwrapResult(await storeSource())).toMatchObject({ width: 2048, height: 1536 });
  });

  it('reports a file that is no image', async () => {
    const { storeSource } = await createPhotoContext(new Uint8Array([1, 2, 3]));

    expect(await storeSource()).toMatchObject({ failure: { kind: 'imageUnreadable' } });
  });

  it('reports a full disk', async () => {
    const { device, storeSource } = await createPhotoContext();
    device.faults.isFileSystemFull = true;

    expect(await storeSource()).toMatchObject({ failure: { kind: 'storageFull' } });
  });

  it.each([1, 2, 3, 4])('leaves no file when the disk fills at write %i', async (failingWriteNumber) => {
    const { device, storeSource } = await createPhotoContext();
    let writeCount = 0;
    device.faults.beforeOperation = () => {
      writeCount += 1;
      device.faults.isFileSystemFull = writeCount >= failingWriteNumber;
    };

    await storeSource();

    expect([...device.files.keys()]).toEqual([SOURCE_URI]);
  });
});
