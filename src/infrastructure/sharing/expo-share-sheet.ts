import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import type { SharedFileType, ShareSheet } from '@domain/device/sharing';

const MIME_TYPES: Record<SharedFileType, string> = {
  csv: 'text/csv',
  json: 'application/json',
  pdf: 'application/pdf',
  backup: 'application/octet-stream',
};

/** Without an `anchor` option, both libraries anchor the iPad popover to the presenting view. */
export const expoShareSheet: ShareSheet = {
  async shareText(text) {
    // expo-sharing shares only files.
    await Share.share({ message: text });
  },
  async shareFile(uri, fileType) {
    // iOS infers the type from the extension, and appends another extension for a declared type.
    await shareAsync(uri, Platform.OS === 'android' ? { mimeType: MIME_TYPES[fileType] } : {});
  },
};
