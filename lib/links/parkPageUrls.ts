import type { LocalizedText } from '@/lib/i18n/languages';

const FINNISH_PAGE_URL = 'https://www.luontoon.fi/fi/kohteet/nuuksion-kansallispuisto';
const ENGLISH_PAGE_URL = 'https://www.luontoon.fi/en/destinations/nuuksio-national-park';

/** The park authority's page for the park. The sources give no Swedish URL. */
export const PARK_PAGE_URLS: LocalizedText = {
  en: ENGLISH_PAGE_URL,
  fi: FINNISH_PAGE_URL,
  sv: ENGLISH_PAGE_URL,
};

/** The official rules. The sources give the Finnish URL only. */
export const PARK_RULES_URL = `${FINNISH_PAGE_URL}/ohjeet-ja-saannot`;
