import { getStringAsync } from 'expo-clipboard';

import { expoClipboard } from '../expo-clipboard';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

function rejectReading(code: string): void {
  jest.mocked(getStringAsync).mockRejectedValue(Object.assign(new Error(code), { code }));
}

it.each([' Rösti\r\n1 kg potatoes', ''])('returns the clipboard text %j unchanged', async (text) => {
  jest.mocked(getStringAsync).mockResolvedValue(text);

  expect(await expoClipboard.readText()).toBe(text);
});

it('returns an empty string when access is denied', async () => {
  rejectReading('ERR_NO_PERMISSION');

  expect(await expoClipboard.readText()).toBe('');
});

it('rejects on any other error', async () => {
  rejectReading('ERR_CLIPBOARD_UNAVAILABLE');

  await expect(expoClipboard.readText()).rejects.toThrow('ERR_CLIPBOARD_UNAVAILABLE');
});
