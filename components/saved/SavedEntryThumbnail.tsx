import { type ReactElement, useDeferredValue, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ParkThumbnail } from '@/components/map/ParkThumbnail';
import { PoiIcon } from '@/components/trails/PoiIcon';
import { createThemedStyles } from '@/components/ui/createThemedStyles';
import { Icon } from '@/components/ui/Icon';
import { getBoundsAround } from '@/lib/geo/getBoundsAround';
import { SAVED_PLACE_STYLE } from '@/lib/map/mapPalettes';
import { getEntryPaths } from '@/lib/saved/getEntryPaths';
import type { SavedEntry } from '@/lib/saved/savedEntries';
import { RADIUS } from '@/lib/theme/layout';
import { useTheme } from '@/lib/theme/useTheme';

/** Wide enough to show the nearest lake. */
const PLACE_RADIUS_M = 400;
const MARKER_SIZE = 28;

export function SavedEntryThumbnail({ entry }: { entry: SavedEntry }): ReactElement {
  const styles = useStyles();
  // A measurement is routed to draw it, which must not delay the text of the list.
  const deferredEntry = useDeferredValue<SavedEntry | null>(entry, null);
  return (
    <View aria-hidden style={styles.frame}>
      {deferredEntry?.kind === 'place' && <PlaceMap entry={deferredEntry} />}
      {deferredEntry && deferredEntry.kind !== 'place' && <RouteMap entry={deferredEntry} />}
    </View>
  );
}

function PlaceMap({ entry }: { entry: SavedEntry & { kind: 'place' } }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { record, poi } = entry;
  const bounds = useMemo(() => getBoundsAround(record, PLACE_RADIUS_M), [record]);
  return (
    <>
      <ParkThumbnail bounds={bounds} style={StyleSheet.absoluteFill} />
      <View style={styles.marker}>
        {poi ? (
          <PoiIcon category={poi.category} size={MARKER_SIZE} />
        ) : (
          <Icon
            name={`material:${SAVED_PLACE_STYLE.glyph}`}
            size={16}
            color={colors.textOnAccent}
          />
        )}
      </View>
    </>
  );
}

function RouteMap({ entry }: { entry: SavedEntry }): ReactElement {
  const { colors } = useTheme();
  const colour = (entry.kind === 'trail' && entry.trail?.colour) || colors.accentFill;
  const lines = useMemo(
    () => getEntryPaths(entry).map((path) => ({ path, colour })),
    [entry, colour],
  );
  if (lines.length === 0) return <Icon name="map-outline" size={26} color={colors.textMuted} />;
  return <ParkThumbnail lines={lines} style={StyleSheet.absoluteFill} />;
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    width: 88,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceMuted,
  },
  marker: {
    width: MARKER_SIZE + 4,
    height: MARKER_SIZE + 4,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.textOnAccent,
    backgroundColor: SAVED_PLACE_STYLE.color,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
