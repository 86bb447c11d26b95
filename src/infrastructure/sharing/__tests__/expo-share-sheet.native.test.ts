import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { expoShareSheet } from '../expo-share-sheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it.each(['sharedAction', 'dismissedAction'] as const)('shares text and resolves on %s', async (action) => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action, activityType: undefined });

  await expect(expoShareSheet.shareText('Lemon Rice')).resolves.toBeUndefined();

  expect(share).toHaveBeenLastCalledWith({ message: 'Lemon Rice' });
});

it.each([
  ['csv', 'text/csv'],
  ['json', 'application/json'],
  ['pdf', 'application/pdf'],
  ['backup', 'application/octet-stream'],
] as const)('declares a %s file as %s on Android only', async (fileType, mimeType) => {
  await expoShareSheet.shareFile('file:///cache/export', fileType);

  const expectedOptions = Platform.select({ android: { mimeType }, ios: {} });
  expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/export', expectedOptions);
});
