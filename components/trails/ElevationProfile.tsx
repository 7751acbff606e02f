import {
  useCallback,
  useDeferredValue,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { createThemedStyles } from '@/components/ui/createThemedStyles';
import type { Coordinate } from '@/lib/geo/types';
import { useFormatter } from '@/lib/i18n/useFormatter';
import { mapStore } from '@/lib/stores/mapStore';
import { useAppStore } from '@/lib/stores/useAppStore';
import { RADIUS, SPACING } from '@/lib/theme/layout';
import { sampleProfile, type Profile } from '@/lib/trails/sampleProfile';

import { ProfileChart } from './ProfileChart';

interface ElevationProfileProps {
  /** Memoise it. */
  path: readonly Coordinate[];
  height?: number;
  /** Marks the hiker's distance from the start, and turns scrubbing off. */
  progressM?: number;
}

interface Selection {
  profile: Profile;
  index: number;
  x: number;
}

const DEFAULT_HEIGHT = 124;
/** The chart pads its plot; the bleed aligns the plot with the text around it. */
const HORIZONTAL_BLEED = 12;
const VERTICAL_BLEED = 8;

/** The elevation chart of `path`. Dragging along it moves a marker on the map. */
export function ElevationProfile({
  path: latestPath,
  height = DEFAULT_HEIGHT,
  progressM,
}: ElevationProfileProps): ReactElement {
  const { t } = useTranslation('trails');
  const styles = useStyles();
  const { formatDistance, formatMetres } = useFormatter();
  const setCursor = useAppStore(mapStore, (state) => state.setCursor);
  const [latestWidth, setWidth] = useState(0);
  // Drawing the chart takes about a frame, so the sheet and the map update before it.
  const width = useDeferredValue(latestWidth);
  const path = useDeferredValue(latestPath);
  const profile = useMemo(() => sampleProfile(path), [path]);
  const [lastSelection, setLastSelection] = useState<Selection | null>(null);

  const hasProgress = progressM !== undefined;
  const selection = lastSelection?.profile === profile && !hasProgress ? lastSelection : null;
  const sample = selection && profile.samples[selection.index];
  const handleScrub = useCallback(
    (index: number, x: number) => setLastSelection({ profile, index, x }),
    [profile],
  );

  useEffect(() => {
    if (!sample) return;
    setCursor(sample);
    return () => setCursor(null);
  }, [sample, setCursor]);

  const summary = t('profileSummary', {
    length: formatDistance(profile.lengthM),
    start: formatMetres(path[0].ele),
    end: formatMetres(path[path.length - 1].ele),
    lowest: formatMetres(profile.lowestM),
    highest: formatMetres(profile.highestM),
  });
  const progressIndex = hasProgress
    ? Math.min(Math.round(progressM / profile.sampleStepM), profile.samples.length - 1)
    : undefined;
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={[styles.container, { height }]}
    >
      {width > 0 && (
        <View aria-hidden>
          <ProfileChart
            profile={profile}
            width={width}
            height={height}
            selectedIndex={progressIndex ?? selection?.index}
            onScrub={handleScrub}
          />
        </View>
      )}
      {selection && sample && (
        <View
          style={[
            styles.tooltip,
            selection.x < width / 2
              ? { left: selection.x + SPACING.sm }
              : { right: width - selection.x + SPACING.sm },
          ]}
        >
          <AppText variant="captionStrong" color="textInverse" maxFontSizeMultiplier={1.2}>
            {`${formatDistance(sample.distanceM)} · ${formatMetres(sample.ele)}`}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { marginHorizontal: -HORIZONTAL_BLEED, marginVertical: -VERTICAL_BLEED },
  tooltip: {
    position: 'absolute',
    top: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.surfaceInverse,
    pointerEvents: 'none',
  },
}));
