import { getStringAsync } from 'expo-clipboard';

import type { Clipboard } from '@domain/device/clipboard';

export const expoClipboard: Clipboard = {
  readText: () => getStringAsync(),
};
