import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineAreaRow } from '@/components/offline/OfflineAreaRow';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';

const TIPS = [
  { id: 'screen', icon: 'sunny-outline' },
  { id: 'apps', icon: 'apps-outline' },
  { id: 'offline', icon: 'map-outline' },
  { id: 'location', icon: 'navigate-outline' },
  { id: 'airplane', icon: 'airplane-outline' },
  { id: 'cold', icon: 'snow-outline' },
] as const;

export function BatteryTipsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <Screen title={t('tips.title')}>
      <ListCard>
        {TIPS.map(({ id, icon }) => (
          <ListRow
            key={id}
            title={t(`tips.${id}.title`)}
            subtitle={t(`tips.${id}.text`)}
            leading={<IconTile icon={icon} />}
          />
        ))}
      </ListCard>
      <ListCard>
        <OfflineAreaRow />
      </ListCard>
    </Screen>
  );
}
