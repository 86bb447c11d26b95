import { concatBytes, equalBytes } from '@noble/ciphers/utils.js';
import type { RandomSource } from '../device/random-source';
import { failWith, succeedWith, type Result } from '../result';
import type { BackupHeaderFailure } from './backup-failure';

// docs/file-formats.md specifies this layout. A change to it needs a new FORMAT_VERSION.
const SIGNATURE = Uint8Array.from('KEEPSPOON', (character) => character.charCodeAt(0));
const FORMAT_VERSION = 1;
const SALT_OFFSET = SIGNATURE.length + 1;
const NONCE_PREFIX_OFFSET = SALT_OFFSET + 16;

export const HEADER_BYTE_COUNT = NONCE_PREFIX_OFFSET + 7;

export interface BackupHeader {
  /** The whole header, which is the associated data of every chunk. */
  bytes: Uint8Array;
  salt: Uint8Array;
  noncePrefix: Uint8Array;
}

function splitHeader(bytes: Uint8Array): BackupHeader {
  return {
    bytes,
    salt: bytes.subarray(SALT_OFFSET, NONCE_PREFIX_OFFSET),
    noncePrefix: bytes.subarray(NONCE_PREFIX_OFFSET),
  };
}

export function createHeader(random: Pick<RandomSource, 'createBytes'>): BackupHeader {
  const randomBytes = random.createBytes(HEADER_BYTE_COUNT - SALT_OFFSET);
  return splitHeader(concatBytes(SIGNATURE, Uint8Array.of(FORMAT_VERSION), randomBytes));
}

/** `bytes` are the first HEADER_BYTE_COUNT bytes of a file, or all of a shorter one. */
export function parseHeader(bytes: Uint8Array): Result<BackupHeader, BackupHeaderFailure> {
  const hasSignature = equalBytes(bytes.subarray(0, SIGNATURE.length), SIGNATURE);
  if (!hasSignature || bytes.length < HEADER_BYTE_COUNT) return failWith({ kind: 'notABackup' });
  const version = bytes[SIGNATURE.length] ?? 0;
  return version > FORMAT_VERSION ? failWith({ kind: 'backupTooNew' }) : succeedWith(splitHeader(bytes));
}
