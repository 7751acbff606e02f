export const LANGUAGES = ['en', 'fi', 'sv'] as const;

export type Language = (typeof LANGUAGES)[number];

export type LocalizedText = Record<Language, string>;

export const DEFAULT_LANGUAGE: Language = 'en';
