import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Note } from '@/components/ui/Note';
import { useOpenLink } from '@/components/ui/useOpenLink';
import { PARK_RULES_URL } from '@/lib/links/parkPageUrls';

export function FireWarningNote(): ReactElement {
  const { t } = useTranslation('pois');
  const { openWebPage } = useOpenLink();
  return (
    <Note
      icon="material:fire-alert"
      tone="warning"
      text={t('fireWarning')}
      action={{ label: t('officialRules'), onPress: () => openWebPage(PARK_RULES_URL) }}
    />
  );
}
