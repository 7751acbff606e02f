import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useOpenLink } from '@/components/ui/useOpenLink';
import type { Credit } from '@/lib/settings/credits';
import { TILE_PROVIDERS } from '@/lib/tiles/tileProviders';

const PROVIDER_CREDITS = {
  vectorCredit: TILE_PROVIDERS.vector.credit,
  satelliteCredit: TILE_PROVIDERS.satellite.credit,
};

/** Unlike a `LinkRow`, it keeps its licence and date in view offline. */
export function CreditRow({ credit: { id, url } }: { credit: Credit }): ReactElement {
  const { t } = useTranslation('settings');
  const { openWebPage } = useOpenLink();
  const title = t(`credits.sources.${id}.name`, PROVIDER_CREDITS);
  const subtitle = `${t(`credits.sources.${id}.use`)}\n${t(`credits.sources.${id}.terms`)}`;

  if (url === null) return <ListRow title={title} subtitle={subtitle} />;
  return (
    <ListRow
      role="link"
      title={title}
      subtitle={subtitle}
      endIcon="open-outline"
      onPress={() => openWebPage(url)}
    />
  );
}
