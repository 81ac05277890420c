import { useContext } from 'react';

import { FormatterContext } from '@/providers/locale-provider';
import type { Formatter } from '@/utils/formatter';

export function useFormatter(): Formatter {
  const formatter = useContext(FormatterContext);
  if (formatter === null) throw new Error('useFormatter requires a LocaleProvider ancestor');
  return formatter;
}
