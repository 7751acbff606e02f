import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useOpenMeasure } from '@/components/measure/useOpenMeasure';
import { AppText } from '@/components/ui/AppText';
import { StateMessage } from '@/components/ui/StateMessage';
import { usePark } from '@/components/ui/usePark';
import { useFormatter } from '@/lib/i18n/useFormatter';
import type { Waypoint } from '@/lib/routing/types';
import { loopWizardStore } from '@/lib/stores/loopWizardStore';
import { useAppStore } from '@/lib/stores/useAppStore';
import { SPACING } from '@/lib/theme/layout';
import { useTheme } from '@/lib/theme/useTheme';

import { LoopCard } from './LoopCard';
import { useLoopSuggestions } from './useLoopSuggestions';

export function ResultsStep({ start }: { start: Waypoint }): ReactElement {
  const { t } = useTranslation('loops');
  const { colors } = useTheme();
  const { formatDuration } = useFormatter();
  const park = usePark();
  const openMeasure = useOpenMeasure();
  const { hours, feature, updateWizard } = useAppStore(loopWizardStore, (state) => state);
  const loops = useLoopSuggestions({ start, movingMinutes: hours * 60, feature });

  if (loops === null) {
    return (
      <View aria-live="polite" style={styles.loading}>
        <ActivityIndicator size="large" color={colors.accentText} />
        <AppText color="textSecondary">{t('searching')}</AppText>
      </View>
    );
  }

  if (loops.length === 0) {
    const changeTime = {
      label: t('noLoop.changeTime'),
      onPress: () => updateWizard({ step: 'time' }),
    };
    const changeStart = {
      label: t('noLoop.changeStart'),
      onPress: () => updateWizard({ step: 'start' }),
    };
    const dropFeature = {
      label: t('noLoop.dropFeature'),
      onPress: () => updateWizard({ feature: null }),
    };
    return (
      <StateMessage
        icon="material:map-marker-path"
        title={t('noLoop.title')}
        text={t(feature ? 'noLoop.featureText' : 'noLoop.text', {
          time: formatDuration(hours * 60),
        })}
        action={feature ? dropFeature : changeTime}
        secondaryAction={feature ? changeTime : changeStart}
      />
    );
  }

  const startPoi = park.pois.find(({ name }) => name === start.name);
  return (
    <View style={styles.cards}>
      {loops.map((loop, index) => (
        <LoopCard
          key={index}
          loop={loop}
          startPoi={startPoi}
          isBest={index === 0}
          onPress={() => openMeasure(loop.waypoints, loop.trail?.name)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  loading: { paddingVertical: SPACING.xxl * 2, alignItems: 'center', gap: SPACING.lg },
  cards: { gap: SPACING.lg },
});
