import { useDeferredValue, useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { Coordinate } from '@/lib/geo/types';
import { useFormatter } from '@/lib/i18n/useFormatter';
import { mapStore } from '@/lib/stores/mapStore';
import { useAppStore } from '@/lib/stores/useAppStore';
import { findSample, findSampleAtX, getSamplePoint, type PlotRect } from '@/lib/trails/profilePlot';
import { sampleProfile, type ProfileSample } from '@/lib/trails/sampleProfile';

import { ProfileChart } from './ProfileChart';
import { ProfileCursor } from './ProfileCursor';

interface ElevationProfileProps {
  /** Memoise it. */
  path: readonly Coordinate[];
  height?: number;
  /** Marks the hiker's distance from the start, and turns scrubbing off. */
  progressM?: number;
}

const DEFAULT_HEIGHT = 124;
/** The chart pads its plot; the bleed aligns the plot with the text around it. */
const HORIZONTAL_BLEED = 12;
const VERTICAL_BLEED = 8;
/** Less than a vertical drag needs to start, so that a drifting finger keeps scrubbing. */
const SCRUB_START_OFFSET = 5;

/** The elevation chart of `path`. Dragging along it moves a marker on the map. */
export function ElevationProfile({
  path: latestPath,
  height = DEFAULT_HEIGHT,
  progressM,
}: ElevationProfileProps): ReactElement {
  const { t } = useTranslation('trails');
  const { formatDistance, formatMetres } = useFormatter();
  const setCursor = useAppStore(mapStore, (state) => state.setCursor);
  const [latestWidth, setWidth] = useState(0);
  // Drawing the chart takes about a frame, so the sheet and the map update before it.
  const width = useDeferredValue(latestWidth);
  const path = useDeferredValue(latestPath);
  const profile = useMemo(() => sampleProfile(path), [path]);
  const [plot, setPlot] = useState<PlotRect | null>(null);
  const [lastTouchedSample, setLastTouchedSample] = useState<ProfileSample | null>(null);

  const isScrubbable = progressM === undefined;
  // A sample of an earlier path is no longer on the chart.
  const touchedSample = isScrubbable
    ? profile.samples.find((sample) => sample === lastTouchedSample)
    : undefined;
  const cursorSample = isScrubbable ? touchedSample : findSample(profile, progressM);

  useEffect(() => {
    if (!touchedSample) return;
    setCursor(touchedSample);
    return () => setCursor(null);
  }, [touchedSample, setCursor]);

  const scrubGesture = useMemo(() => {
    function selectSample({ x }: { x: number }): void {
      if (plot) setLastTouchedSample(findSampleAtX(profile, plot, x));
    }
    return Gesture.Pan()
      .withTestId('profile-scrub')
      .enabled(isScrubbable)
      .runOnJS(true)
      .activeOffsetX([-SCRUB_START_OFFSET, SCRUB_START_OFFSET])
      .onBegin(selectSample)
      .onUpdate(selectSample);
  }, [isScrubbable, profile, plot]);

  const summary = t('profileSummary', {
    length: formatDistance(profile.lengthM),
    start: formatMetres(path[0].ele),
    end: formatMetres(path[path.length - 1].ele),
    lowest: formatMetres(profile.lowestM),
    highest: formatMetres(profile.highestM),
  });
  return (
    <GestureDetector gesture={scrubGesture} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={summary}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={[styles.container, { height }]}
      >
        <View aria-hidden>
          {width > 0 && (
            <ProfileChart profile={profile} width={width} height={height} onPlotLayout={setPlot} />
          )}
          {plot && cursorSample && (
            <ProfileCursor
              point={getSamplePoint(profile, plot, cursorSample)}
              plot={plot}
              chartWidth={width}
              label={
                touchedSample &&
                `${formatDistance(touchedSample.distanceM)} · ${formatMetres(touchedSample.ele)}`
              }
            />
          )}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  container: { marginHorizontal: -HORIZONTAL_BLEED, marginVertical: -VERTICAL_BLEED },
});
