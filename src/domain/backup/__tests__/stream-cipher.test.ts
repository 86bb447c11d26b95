import { createMemoryFileSystem } from '@dev/fakes/memory-file-system';
import { randomBytes } from 'node:crypto';
import { createHeader, HEADER_BYTE_COUNT } from '../backup-header';
import { decryptStream, encryptStream } from '../stream-cipher';

const CHUNK_BYTE_COUNT = 262_144;
const PLAINTEXT_BYTE_COUNT = CHUNK_BYTE_COUNT - 16;
const key = randomBytes(32);
const header = createHeader({ createBytes: randomBytes });

async function transformBytes(transformStream, input: Uint8Array) {
  const fileSystem = createMemoryFileSystem({ files: new Map([['input', new Uint8Array(input)]]) });
  const writer = fileSystem.openWriter('output');
  const readByteCounts = [];
  const onChunk = async (byteCount) => void readByteCounts.push(byteCount);
  const result = await transformStream(fileSystem.openReader('input'), writer, { key, header, onChunk });
  await writer.close();
  return { result, readByteCounts, output: Buffer.from(await fileSystem.readBytes('output')) };
}

describe('the stream cipher', () => {
  it.each([
    0,
    1,
    PLAINTEXT_BYTE_COUNT - 1,
    PLAINTEXT_BYTE_COUNT,
    PLAINTEXT_BYTE_COUNT + 1,
    2 * PLAINTEXT_BYTE_COUNT,
  ])('returns the same %i bytes after encryption and decryption', async (byteCount) => {
    const plaintext = randomBytes(byteCount);
    const encrypted = await transformBytes(encryptStream, plaintext);

    const decrypted = await transformBytes(decryptStream, encrypted.output);

    expect(decrypted.result.status).toBe('ok');
    expect(decrypted.output.equals(plaintext)).toBe(true);
  });

  it('calls onChunk after each chunk', async () => {
    const { readByteCounts } = await transformBytes(encryptStream, randomBytes(600_000));

    expect(readByteCounts).toEqual([PLAINTEXT_BYTE_COUNT, 2 * PLAINTEXT_BYTE_COUNT, 600_000]);
  });

  it('detects the loss of an empty final chunk', async () => {
    const { output } = await transformBytes(encryptStream, randomBytes(PLAINTEXT_BYTE_COUNT));

    const { result } = await transformBytes(
      decryptStream,
      output.subarray(0, HEADER_BYTE_COUNT + CHUNK_BYTE_COUNT),
    );

    expect(result.failure).toEqual({ kind: 'decryptionFailed', chunkIndex: 1 });
  });
});
