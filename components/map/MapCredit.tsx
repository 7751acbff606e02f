import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTileBackground } from '@/components/offline/useTileBackground';
import { getTileProvider } from '@/lib/tiles/tileProviders';

import { MapCaption } from './MapCaption';

/** Credits OpenStreetMap, and the tile provider while its tiles show. */
export function MapCredit(): ReactElement {
  const { t } = useTranslation('legend');
  const tiles = useTileBackground();
  return (
    <>
      {tiles && <MapCaption text={getTileProvider(tiles.styleId).credit} />}
      <MapCaption text={t('credit')} />
    </>
  );
}
