import type { DeviceLocale } from '@yardbook/core/preferences/schema';
import { getLocales } from 'expo-localization';

export function getLocale(): DeviceLocale {
  const [{ languageTag, regionCode, currencyCode }] = getLocales();
  return { languageTag, regionCode, currencyCode };
}
