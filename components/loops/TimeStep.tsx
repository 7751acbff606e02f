import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LatestStartNote } from '@/components/hike/LatestStartNote';
import { AppText } from '@/components/ui/AppText';
import { useFormatter } from '@/lib/i18n/useFormatter';
import { loopWizardStore } from '@/lib/stores/loopWizardStore';
import { useAppStore } from '@/lib/stores/useAppStore';
import { SPACING } from '@/lib/theme/layout';

import { OptionCard } from './OptionCard';
import { StepHeading } from './StepHeading';

const HOUR_OPTIONS = [1, 2, 3, 4, 5, 6];

export function TimeStep({ startName }: { startName: string }): ReactElement {
  const { t } = useTranslation('loops');
  const { formatDuration } = useFormatter();
  const { hours, updateWizard } = useAppStore(loopWizardStore, (state) => state);
  return (
    <>
      <StepHeading step="time" />
      <View style={styles.answers}>
        <View role="radiogroup" aria-label={t('questions.time')} style={styles.grid}>
          {HOUR_OPTIONS.map((option) => (
            <OptionCard
              key={option}
              label={formatDuration(option * 60)}
              isSelected={option === hours}
              onSelect={() => updateWizard({ hours: option })}
              style={styles.option}
            >
              <AppText variant="title" color={option === hours ? 'accentText' : 'textPrimary'}>
                {formatDuration(option * 60)}
              </AppText>
            </OptionCard>
          ))}
        </View>
        <AppText variant="support" color="textSecondary">
          {t('timeNote', { start: startName })}
        </AppText>
      </View>
      <LatestStartNote movingMinutes={hours * 60} />
    </>
  );
}

const styles = StyleSheet.create({
  answers: { gap: SPACING.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  option: {
    flexBasis: '30%',
    flexGrow: 1,
    minHeight: 76,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
