import { join } from 'node:path';

import { writeGlyphs } from './writeGlyphs';
import { writeIcons } from './writeIcons';

// The map's glyphs and icons depend on the fonts and the theme, not on the park's source data.
const ASSET_DIRECTORY = join(__dirname, '../../../assets');

void writeGlyphs(join(ASSET_DIRECTORY, 'glyphs'));
void writeIcons(join(ASSET_DIRECTORY, 'map-icons'));
