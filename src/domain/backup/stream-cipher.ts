import { gcm } from '@noble/ciphers/aes.js';
import type { FileReader, FileWriter } from '../device/file-system';
import { failWith, SUCCEEDED, type Result } from '../result';
import type { DecryptionFailure } from './backup-failure';
import type { BackupHeader } from './backup-header';

// AES-256-GCM in the STREAM construction. Every chunk is full except the final one, which can be empty.
const TAG_BYTE_COUNT = 16;
const CIPHERTEXT_CHUNK_BYTE_COUNT = 256 * 1024;
const PLAINTEXT_CHUNK_BYTE_COUNT = CIPHERTEXT_CHUNK_BYTE_COUNT - TAG_BYTE_COUNT;

export interface StreamCipherOptions {
  key: Uint8Array;
  header: BackupHeader;
  /** Awaited after each chunk with the number of bytes read so far. It can yield, or reject to abort. */
  onChunk: (readByteCount: number) => Promise<void>;
}

function createChunkCipher(
  { key, header }: StreamCipherOptions,
  chunkIndex: number,
  isFinal: boolean,
): ReturnType<typeof gcm> {
  const nonce = new Uint8Array(gcm.nonceLength);
  nonce.set(header.noncePrefix);
  new DataView(nonce.buffer).setUint32(header.noncePrefix.length, chunkIndex);
  nonce[nonce.length - 1] = Number(isFinal);
  return gcm(key, nonce, header.bytes);
}

/** Writes the header and then the encrypted chunks. */
export async function encryptStream(
  reader: FileReader,
  writer: FileWriter,
  options: StreamCipherOptions,
): Promise<void> {
  await writer.writeBytes(options.header.bytes);
  for (let chunkIndex = 0; ; chunkIndex++) {
    const plaintext = await reader.readBytes(PLAINTEXT_CHUNK_BYTE_COUNT);
    const isFinal = plaintext.length < PLAINTEXT_CHUNK_BYTE_COUNT;
    await writer.writeBytes(createChunkCipher(options, chunkIndex, isFinal).encrypt(plaintext));
    await options.onChunk(chunkIndex * PLAINTEXT_CHUNK_BYTE_COUNT + plaintext.length);
    if (isFinal) return;
  }
}

/** The inverse of encryptStream. After a failure, the caller must discard what `writer` has received. */
export async function decryptStream(
  reader: FileReader,
  writer: FileWriter,
  options: StreamCipherOptions,
): Promise<Result<void, DecryptionFailure>> {
  await reader.readBytes(options.header.bytes.length);
  for (let chunkIndex = 0; ; chunkIndex++) {
    const ciphertext = await reader.readBytes(CIPHERTEXT_CHUNK_BYTE_COUNT);
    const isFinal = ciphertext.length < CIPHERTEXT_CHUNK_BYTE_COUNT;
    let plaintext: Uint8Array;
    try {
      plaintext = createChunkCipher(options, chunkIndex, isFinal).decrypt(ciphertext);
    } catch {
      return failWith({ kind: 'decryptionFailed', chunkIndex });
    }
    await writer.writeBytes(plaintext);
    await options.onChunk(chunkIndex * CIPHERTEXT_CHUNK_BYTE_COUNT + ciphertext.length);
    if (isFinal) return SUCCEEDED;
  }
}
