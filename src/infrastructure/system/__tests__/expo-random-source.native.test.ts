import { expoRandomSource } from '../expo-random-source';

// getRandomBytes is absent on purpose: it is not secure in development builds.
jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes: Uint8Array) => bytes.fill(7),
  randomUUID: () => '3f0c5a52-8f6e-4c0b-9d5e-0a1b2c3d4e5f',
}));

it('fills byteCount bytes with getRandomValues', () => {
  expect([...expoRandomSource.createBytes(3)]).toEqual([7, 7, 7]);
});

it('returns the UUID of the native generator', () => {
  expect(expoRandomSource.createUuid()).toBe('3f0c5a52-8f6e-4c0b-9d5e-0a1b2c3d4e5f');
});
