import type { Language, LocalizedText } from '@/lib/i18n/languages';

export function mapLanguages(getText: (language: Language) => string): LocalizedText {
  return { en: getText('en'), fi: getText('fi'), sv: getText('sv') };
}
