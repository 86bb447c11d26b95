import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';

export function getAppVersion(): string {
  return Constants.expoConfig?.version ?? 'unknown';
}

export function getRegionCode(): string | null {
  return getLocales()[0].regionCode;
}
