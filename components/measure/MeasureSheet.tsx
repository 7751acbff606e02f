import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PassLockedSheet } from '@/components/pass/PassLockedSheet';
import { useHasPass } from '@/components/pass/useHasPass';

import { MeasureEditor } from './MeasureEditor';

export function MeasureSheet(): ReactElement {
  const { t } = useTranslation('measure');
  return useHasPass() ? <MeasureEditor /> : <PassLockedSheet title={t('title')} />;
}
