import { pbkdf2Sync } from 'node:crypto';

const keysByInput = new Map<string, Uint8Array>();

/** Replaces @noble/hashes/pbkdf2.js in tests that derive many keys. It returns the same keys, sooner. */
export async function pbkdf2Async(_hash, passphrase: string, salt: Uint8Array, { c, dkLen }) {
  const input = JSON.stringify([passphrase, [...salt], c, dkLen]);
  if (!keysByInput.has(input)) keysByInput.set(input, pbkdf2Sync(passphrase, salt, c, dkLen, 'sha256'));
  return new Uint8Array(keysByInput.get(input));
}
