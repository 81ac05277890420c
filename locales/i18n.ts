import { createInstance, type TFunction } from 'i18next';

import type { DeviceLocale } from '@/types/system-device';

import de from './de';
import en from './en';
import es from './es';
import sv from './sv';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const FALLBACK_LANGUAGE = 'en';

/**
 * Copies each `_other` message to `_many`. Where Intl.PluralRules exists, Spanish selects `_many`
 * for whole millions, and a missing form would fall back to English.
 */
function addManyForms(messages: object): object {
  const result: Record<string, unknown> = {};
  for (const [key, value] of Object.entries(messages)) {
    result[key] = typeof value === 'string' ? value : addManyForms(value);
    if (key.endsWith('_other')) result[key.replace(/_other$/, '_many')] = result[key];
  }
  return result;
}

const resources = {
  de: { translation: de },
  en: { translation: en },
  es: { translation: addManyForms(es) },
  sv: { translation: sv },
};

export const i18n = createInstance();

void i18n.init({
  resources,
  lng: FALLBACK_LANGUAGE,
  fallbackLng: FALLBACK_LANGUAGE,
  initAsync: false,
  // Native views and notifications render plain text, so HTML escaping would corrupt values.
  interpolation: { escapeValue: false },
});

/** Returns the first of the device's languages that has a translation. */
export function getLanguage(locale: DeviceLocale): string {
  const languages = locale.languageTags.map((tag) => tag.replace(/-.*/, ''));
  return languages.find((language) => language in resources) ?? FALLBACK_LANGUAGE;
}

export function getTranslator(locale: DeviceLocale): TFunction {
  return i18n.getFixedT(getLanguage(locale));
}
