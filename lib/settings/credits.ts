import { PARK_PAGE_URLS } from '@/lib/links/parkPageUrls';
import { TILE_PROVIDERS } from '@/lib/tiles/tileProviders';

/** `id` selects the translated description, licence and date in `settings:credits.sources`. */
export const CREDIT_GROUPS = [
  {
    id: 'parkData',
    credits: [
      { id: 'openStreetMap', url: 'https://www.openstreetmap.org/copyright' },
      { id: 'boundary', url: null },
      { id: 'facilities', url: PARK_PAGE_URLS.fi },
      { id: 'espoo', url: null },
      { id: 'hsl', url: null },
    ],
  },
  {
    id: 'elevation',
    credits: [
      { id: 'landSurvey', url: null },
      { id: 'viewfinder', url: 'https://viewfinderpanoramas.org' },
      { id: 'digiroad', url: null },
    ],
  },
  {
    id: 'tiles',
    credits: [
      { id: 'vectorTiles', url: TILE_PROVIDERS.vector.creditUrl },
      { id: 'satelliteTiles', url: TILE_PROVIDERS.satellite.creditUrl },
    ],
  },
  {
    id: 'software',
    credits: [
      { id: 'mapLibre', url: null },
      { id: 'inter', url: 'https://github.com/rsms/inter' },
      { id: 'barlow', url: 'https://github.com/jpt/barlow' },
      { id: 'ionicons', url: null },
      { id: 'materialIcons', url: null },
    ],
  },
] as const;

export type Credit = (typeof CREDIT_GROUPS)[number]['credits'][number];
