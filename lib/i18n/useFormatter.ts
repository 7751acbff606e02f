import { useMemo } from 'react';

import { createFormatter, type Formatter } from './createFormatter';
import { useLanguage } from './useLanguage';

export function useFormatter(): Formatter {
  const language = useLanguage();
  return useMemo(() => createFormatter(language), [language]);
}
