import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Note } from '@/components/ui/Note';

/** Reports a position that is too far from the network. `text` replaces the default explanation. */
export function OffTrailNote({ text }: { text?: string }): ReactElement {
  const { t } = useTranslation('measure');
  return (
    <Note
      tone="error"
      icon="alert-circle-outline"
      title={t('offTrail')}
      text={text ?? t('offTrailDetail')}
    />
  );
}
