import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LatestStartNote } from '@/components/hike/LatestStartNote';
import { PoiIcon } from '@/components/trails/PoiIcon';
import { useMovingMinutes } from '@/components/trails/useMovingMinutes';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { usePark } from '@/components/ui/usePark';
import { useFormatter } from '@/lib/i18n/useFormatter';
import { findPoisAlongPath } from '@/lib/routing/findPoisAlongPath';
import type { Route } from '@/lib/routing/types';
import { sheetStore } from '@/lib/stores/sheetStore';
import { useAppStore } from '@/lib/stores/useAppStore';

import { SurfaceBar } from './SurfaceBar';

const EMPTY_PATH: Route['geometry'] = [];

/** The daylight advice, surfaces and POIs of a planned route. */
export function RouteDetails({ route }: { route: Route }): ReactElement {
  const { t } = useTranslation('measure');
  const { formatKilometres } = useFormatter();
  const park = usePark();
  const pushSheet = useAppStore(sheetStore, (state) => state.pushSheet);
  const movingMinutes = useMovingMinutes(route);
  // The list is below the fold, so it is computed after the frame that shows the figures.
  const path = useDeferredValue(route.geometry, EMPTY_PATH);
  const passedPois = useMemo(() => findPoisAlongPath(park, path), [park, path]);
  return (
    <>
      <LatestStartNote movingMinutes={movingMinutes} />
      <Section title={t('surfaces.title')}>
        <SurfaceBar route={route} />
      </Section>
      {passedPois.length > 0 && (
        <Section title={t('placesPassed')}>
          <View>
            {passedPois.map(({ poi, distanceFromStartM }) => (
              <ListRow
                key={poi.id}
                isFlush
                title={poi.name}
                value={formatKilometres(distanceFromStartM)}
                leading={<PoiIcon category={poi.category} size={30} />}
                onPress={() => pushSheet({ type: 'poi', poiId: poi.id })}
              />
            ))}
          </View>
        </Section>
      )}
    </>
  );
}
