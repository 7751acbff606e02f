import { DEFAULT_LANGUAGE, LANGUAGES, type Language } from './languages';

/** Returns `preference`, or for `system` the first supported code in `deviceLanguageCodes`. */
export function resolveLanguage(
  preference: Language | 'system',
  deviceLanguageCodes: readonly (string | null)[],
): Language {
  if (preference !== 'system') return preference;
  return deviceLanguageCodes.find(isLanguage) ?? DEFAULT_LANGUAGE;
}

function isLanguage(code: string | null): code is Language {
  return LANGUAGES.some((language) => language === code);
}
