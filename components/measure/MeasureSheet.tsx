import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PassLockedSheet } from '@/components/pass/PassLockedSheet';
import { useHasPass } from '@/components/pass/useHasPass';
import { measureStore } from '@/lib/stores/measureStore';
import { useAppStore } from '@/lib/stores/useAppStore';

import { MeasureEditor } from './MeasureEditor';

export function MeasureSheet(): ReactElement {
  const { t } = useTranslation('measure');
  const sheetKey = useAppStore(measureStore, (state) => state.sheetKey);
  return useHasPass() ? <MeasureEditor key={sheetKey} /> : <PassLockedSheet title={t('title')} />;
}
