import { getRandomValues, randomUUID } from 'expo-crypto';

import type { RandomSource } from '@domain/device/random-source';

export const expoRandomSource: RandomSource = {
  createUuid: () => randomUUID(),
  // getRandomBytes falls back to Math.random in development; getRandomValues is always native.
  createBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
};
