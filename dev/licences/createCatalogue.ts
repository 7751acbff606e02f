import type { LicenceCatalogue } from '@/lib/licences/types';

import type { PackageNotice } from './types';
import { unwrapText } from './unwrapText';

const NAME_COLLATOR = new Intl.Collator('en', { ignorePunctuation: true });

/** Sorts `notices` by name, merges those of one name, and stores each distinct text once. */
export function createCatalogue(notices: readonly PackageNotice[]): LicenceCatalogue {
  const names = [...new Set(notices.map(({ name }) => name))].sort(NAME_COLLATOR.compare);
  const mergedNotices = names.map((name) => {
    const versions = notices.filter((notice) => notice.name === name);
    const texts = [...new Set(versions.flatMap((notice) => notice.texts).map(unwrapText))];
    if (texts.length === 0) {
      throw new Error(`Package "${name}" has no licence file. Add it to SUPPLEMENTARY_NOTICES.`);
    }
    return { name, licenceId: versions[0].licenceId, texts };
  });

  const distinctTexts = [...new Set(mergedNotices.flatMap(({ texts }) => texts))];
  return {
    packages: mergedNotices.map(({ name, licenceId, texts }) => ({
      name,
      licenceId,
      textIndexes: texts.map((text) => distinctTexts.indexOf(text)),
    })),
    texts: distinctTexts,
  };
}
