import { getCalendars, getLocales } from 'expo-localization';

import type { Localization } from '@/types/system-device';

export const localization: Localization = {
  getLocale() {
    const locales = getLocales();
    return {
      languageTags: locales.map((locale) => locale.languageTag),
      uses24HourClock: getCalendars()[0].uses24hourClock ?? true,
      decimalSeparator: locales[0].decimalSeparator ?? '.',
    };
  },
};
