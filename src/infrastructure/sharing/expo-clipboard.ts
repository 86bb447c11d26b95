import { getStringAsync } from 'expo-clipboard';

import type { Clipboard } from '@domain/device/clipboard';
import { hasErrorCode } from '@infrastructure/system/native-error';

export const expoClipboard: Clipboard = {
  async readText() {
    try {
      return await getStringAsync();
    } catch (error) {
      // iOS reports a denied paste as an empty string, a browser as this error.
      if (hasErrorCode(error, 'ERR_NO_PERMISSION')) return '';
      throw error;
    }
  },
};
