import catalogue from '@/assets/licences.json';

import type { LicenceCatalogue } from './types';

/** Built by `npm run licences:build`. Only the licence screens import it, so launch skips it. */
export const LICENCE_CATALOGUE: LicenceCatalogue = catalogue;
