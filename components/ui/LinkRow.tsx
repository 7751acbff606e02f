import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Link } from '@/lib/park/types';
import { useIsOnline } from '@/lib/stores/deviceStore';

import { ListRow } from './ListRow';
import { useOpenLink } from './useOpenLink';

/** A row that opens a web page in the in-app browser, and is disabled offline. */
export function LinkRow({ link, subtitle }: { link: Link; subtitle?: string }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { openWebPage } = useOpenLink();
  return (
    <ListRow
      role="link"
      title={link.label}
      subtitle={isOnline ? subtitle : t('needsInternet')}
      endIcon={isOnline ? 'open-outline' : 'cloud-offline-outline'}
      isDisabled={!isOnline}
      onPress={() => openWebPage(link.url)}
    />
  );
}
