import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PoiIcon } from '@/components/trails/PoiIcon';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { LOOP_FEATURES } from '@/lib/loops/types';
import { loopWizardStore } from '@/lib/stores/loopWizardStore';
import { useAppStore } from '@/lib/stores/useAppStore';
import { SPACING } from '@/lib/theme/layout';
import { useTheme } from '@/lib/theme/useTheme';

import { OptionCard } from './OptionCard';
import { StepHeading } from './StepHeading';

export function FeatureStep(): ReactElement {
  const { t } = useTranslation('loops');
  const { colors } = useTheme();
  const { feature, updateWizard } = useAppStore(loopWizardStore, (state) => state);
  return (
    <>
      <StepHeading step="feature" />
      <View role="radiogroup" aria-label={t('questions.feature')} style={styles.options}>
        {[null, ...LOOP_FEATURES].map((option) => {
          const label = t(`features.${option ?? 'none'}`);
          const isSelected = option === feature;
          return (
            <OptionCard
              key={label}
              label={label}
              isSelected={isSelected}
              onSelect={() => updateWizard({ feature: option })}
              style={styles.option}
            >
              <PoiIcon category={option ?? 'other'} size={36} />
              <AppText variant="bodyStrong" style={styles.label}>
                {label}
              </AppText>
              <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                color={isSelected ? colors.accentText : colors.textMuted}
                size={24}
              />
            </OptionCard>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.sm },
  option: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { flex: 1 },
});
