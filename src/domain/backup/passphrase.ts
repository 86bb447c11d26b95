import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { countCharacters } from '../text/character-count';

export const PASSPHRASE_MIN_LENGTH = 8;

const ITERATION_COUNT = 210_000;
const KEY_BYTE_COUNT = 32;

/** A yield can cost a whole frame on a phone, which is more than the library's default slice of 10 ms. */
const SLICE_DURATION_MS = 40;

export function isPassphraseLongEnough(passphrase: string): boolean {
  return countCharacters(passphrase.normalize('NFC')) >= PASSPHRASE_MIN_LENGTH;
}

/** Keyboards differ in whether they type composed accents and full-width letters. */
export function normalizePassphrase(passphrase: string): string {
  return passphrase.normalize('NFKC');
}

/** Yields to the event loop between slices, but reports no progress and cannot be stopped. */
export function deriveKey(passphrase: string, salt: Uint8Array): Promise<Uint8Array> {
  return pbkdf2Async(sha256, normalizePassphrase(passphrase), salt, {
    c: ITERATION_COUNT,
    dkLen: KEY_BYTE_COUNT,
    asyncTick: SLICE_DURATION_MS,
  });
}
