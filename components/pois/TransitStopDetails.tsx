import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SeasonalServiceNote } from '@/components/gettingThere/SeasonalServiceNote';
import { useDirections } from '@/components/gettingThere/useDirections';
import { Note } from '@/components/ui/Note';
import { OnlineButton } from '@/components/ui/OnlineButton';
import type { Poi } from '@/lib/park/types';
import { SPACING } from '@/lib/theme/layout';

/** A stop's lines and the way home. Renders nothing for any other POI. */
export function TransitStopDetails({ poi }: { poi: Poi }): ReactElement | null {
  const { t } = useTranslation('gettingThere');
  const { planJourneyFrom } = useDirections();
  if (!poi.transitStop) return null;

  const { lines, isSeasonal } = poi.transitStop;
  return (
    <View style={styles.details}>
      {isSeasonal ? (
        <SeasonalServiceNote stop={poi} />
      ) : (
        <Note
          icon="material:bus"
          text={t('lines', { count: lines.length, lines: lines.join(', ') })}
        />
      )}
      <OnlineButton
        variant="accent"
        icon="material:bus-clock"
        label={t('busesFromHere')}
        onPress={() => planJourneyFrom(poi)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ details: { gap: SPACING.sm } });
