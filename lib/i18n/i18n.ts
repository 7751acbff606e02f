import { createInstance } from 'i18next';

import { DEFAULT_LANGUAGE } from './languages';
import { en } from './locales/en';
import { fi } from './locales/fi';
import { sv } from './locales/sv';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = createInstance();

// Hermes has no Intl.PluralRules. For language codes without a region, i18next then applies its
// one/other rule, which is correct for English, Finnish and Swedish.
void i18n.init({
  resources: { en, fi, sv },
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  defaultNS: 'common',
  initAsync: false,
  // Values go into React Native text, never into HTML.
  interpolation: { escapeValue: false },
});
