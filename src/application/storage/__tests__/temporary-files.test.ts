import { createTestContext } from '@tests/support/test-device';
import { withTemporaryDirectory } from '../temporary-files';

describe('withTemporaryDirectory', () => {
  it('deletes the directory when the task throws', async () => {
    const { device, context } = await createTestContext();

    const task = withTemporaryDirectory(context, async (directoryUri) => {
      await context.fileSystem.writeText(`${directoryUri}plain.json`, '{}');
      throw new Error('task failed');
    });

    await expect(task).rejects.toThrow('task failed');
    expect(device.listCacheFiles()).toEqual([]);
  });
});
