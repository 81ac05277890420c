import { createContext, type PropsWithChildren, useEffect, useMemo, useState } from 'react';
import { I18nextProvider } from 'react-i18next';

import { getLanguage, i18n } from '@/locales/i18n';
import { createFormatter, type Formatter } from '@/utils/formatter';

import { useRuntime } from './runtime-context';

export const FormatterContext = createContext<Formatter | null>(null);

export function LocaleProvider({ children }: PropsWithChildren) {
  const { clock, localization, systemSettings } = useRuntime().device;
  const [locale, setLocale] = useState(() => localization.getLocale());

  // The copy renews the formatter even for an equal locale: the date or time zone may differ.
  useEffect(
    () => systemSettings.onChange(() => setLocale({ ...localization.getLocale() })),
    [localization, systemSettings],
  );

  const language = getLanguage(locale);
  const instance = useMemo(() => i18n.cloneInstance({ lng: language }), [language]);
  const formatter = useMemo(
    () => createFormatter(locale, i18n.getFixedT(language), () => clock.getTime()),
    [clock, language, locale],
  );

  return (
    <I18nextProvider i18n={instance}>
      <FormatterContext value={formatter}>{children}</FormatterContext>
    </I18nextProvider>
  );
}
