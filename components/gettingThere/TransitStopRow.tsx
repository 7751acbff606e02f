import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PoiIcon } from '@/components/trails/PoiIcon';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ListRow } from '@/components/ui/ListRow';
import { OnlineButton } from '@/components/ui/OnlineButton';
import type { Poi } from '@/lib/park/types';
import { SPACING } from '@/lib/theme/layout';

import { SeasonalServiceNote } from './SeasonalServiceNote';
import { useDirections } from './useDirections';

interface TransitStopRowProps {
  stop: Poi;
  onPress(): void;
  /** Follows the stop's lines. */
  detail?: string;
  isPrimary?: boolean;
}

/** A stop with its lines, and the journeys to it and from it. */
export function TransitStopRow({
  stop,
  onPress,
  detail,
  isPrimary = false,
}: TransitStopRowProps): ReactElement {
  const { t } = useTranslation('gettingThere');
  const { planJourneyTo, planJourneyFrom } = useDirections();
  const lines = stop.transitStop?.lines ?? [];
  const subtitle = [t('lines', { count: lines.length, lines: lines.join(', ') }), detail];
  return (
    <View>
      <ListRow
        title={stop.name}
        subtitle={subtitle.filter(Boolean).join(' · ')}
        leading={<PoiIcon category="transit" />}
        onPress={onPress}
      />
      <View style={styles.body}>
        {stop.transitStop?.isSeasonal && <SeasonalServiceNote stop={stop} />}
        <ButtonRow>
          <OnlineButton
            isCompact
            variant={isPrimary ? 'primary' : 'accent'}
            label={t('transitDirections')}
            accessibilityLabel={`${t('transitDirections')}: ${stop.name}`}
            onPress={() => planJourneyTo(stop)}
          />
          <OnlineButton
            isCompact
            variant="secondary"
            label={t('busesFromHere')}
            accessibilityLabel={`${t('busesFromHere')}: ${stop.name}`}
            onPress={() => planJourneyFrom(stop)}
          />
        </ButtonRow>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: 14, paddingBottom: 14, gap: SPACING.sm },
});
