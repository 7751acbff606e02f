import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { LOOP_STEPS, type LoopStep } from '@/lib/stores/loopWizardStore';
import { SPACING } from '@/lib/theme/layout';

const QUESTION_COUNT = LOOP_STEPS.length - 1;

/** The progress through the questions, and the question of `step`. */
export function StepHeading({ step }: { step: Exclude<LoopStep, 'results'> }): ReactElement {
  const { t } = useTranslation('loops');
  const stepNumber = LOOP_STEPS.indexOf(step) + 1;
  const progress = t('step', { step: stepNumber, total: QUESTION_COUNT });
  const question = t(`questions.${step}`);
  useAnnouncement(question);
  return (
    <View style={styles.heading}>
      <ProgressBar fraction={stepNumber / QUESTION_COUNT} label={progress} />
      <View>
        <AppText aria-hidden variant="eyebrow" color="accentText">
          {progress}
        </AppText>
        <AppText role="heading" variant="figure">
          {question}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: SPACING.lg } });
