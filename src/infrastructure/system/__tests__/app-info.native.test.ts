import { getLocales } from 'expo-localization';
import type { Locale } from 'expo-localization';

import { getAppVersion, getRegionCode } from '../app-info';

jest.mock('expo-constants', () => ({ expoConfig: { version: '2.3.4' } }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

it('returns the version of the app config', () => {
  expect(getAppVersion()).toBe('2.3.4');
});

it.each(['US', null])('returns the region code %s of the first locale', (regionCode) => {
  jest.mocked(getLocales).mockReturnValue([{ regionCode } as Locale, { regionCode: 'DE' } as Locale]);

  expect(getRegionCode()).toBe(regionCode);
});
