import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PlanningLockedScreen } from '@/components/measure/PlanningLockedScreen';
import { useHasPass } from '@/components/pass/useHasPass';

import { LoopWizard } from './LoopWizard';

export function SuggestLoopScreen(): ReactElement {
  const { t } = useTranslation('loops');
  return useHasPass() ? <LoopWizard /> : <PlanningLockedScreen title={t('title')} />;
}
