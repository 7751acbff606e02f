import { writeFileSync } from 'node:fs';

import { createCatalogue } from './createCatalogue';
import { findShippedPaths } from './findShippedPaths';
import { readPackageNotices } from './readPackageNotices';
import { SUPPLEMENTARY_NOTICES } from './supplementaryNotices';

const [exportDirectory, outputPath] = process.argv.slice(2);

const packageNotices = readPackageNotices(findShippedPaths(exportDirectory));
const catalogue = createCatalogue([...packageNotices, ...SUPPLEMENTARY_NOTICES]);
writeFileSync(outputPath, `${JSON.stringify(catalogue, null, 2)}\n`);
console.log(`${catalogue.packages.length} packages, ${catalogue.texts.length} licence texts.`);
