import { useTranslation } from 'react-i18next';

import type { Language } from './languages';

/** Returns the language that the app is displayed in. */
export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}
