import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import type { IconName } from '@/components/ui/Icon';
import { useFormatter } from '@/lib/i18n/useFormatter';
import { loopWizardStore, type LoopStep } from '@/lib/stores/loopWizardStore';
import { useAppStore } from '@/lib/stores/useAppStore';
import { POI_STYLES } from '@/lib/theme/poiStyles';

/** The hiker's three answers. Each leads back to its question. */
export function AnswerButtons({ startName }: { startName: string }): ReactElement {
  const { t } = useTranslation('loops');
  const { formatDuration } = useFormatter();
  const { hours, feature, updateWizard } = useAppStore(loopWizardStore, (state) => state);
  const answers: { step: LoopStep; icon: IconName; label: string }[] = [
    { step: 'start', icon: 'flag-outline', label: startName },
    { step: 'time', icon: 'time-outline', label: formatDuration(hours * 60) },
    {
      step: 'feature',
      icon: `material:${POI_STYLES[feature ?? 'other'].glyph}`,
      label: t(`features.${feature ?? 'none'}`),
    },
  ];
  return (
    <ButtonRow>
      {answers.map(({ step, icon, label }) => (
        <Button
          key={step}
          isCompact
          variant="secondary"
          icon={icon}
          label={label}
          accessibilityLabel={t('change', { answer: label })}
          onPress={() => updateWizard({ step })}
        />
      ))}
    </ButtonRow>
  );
}
