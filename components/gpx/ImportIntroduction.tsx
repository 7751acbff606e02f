import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { MAX_FILE_SIZE_MB } from '@/lib/gpx/limits';

const FEATURES = [
  { key: 'figures', icon: 'trending-up' },
  { key: 'offTrail', icon: 'git-branch-outline' },
  { key: 'follow', icon: 'walk' },
] as const satisfies readonly { key: string; icon: IconName }[];

export function ImportIntroduction(): ReactElement {
  const { t } = useTranslation('gpx');
  return (
    <>
      <AppText color="textSecondary">{t('introduction.text')}</AppText>
      <ListCard>
        {FEATURES.map(({ key, icon }) => (
          <ListRow
            key={key}
            leading={<IconTile icon={icon} />}
            title={t(`introduction.${key}.title`)}
            subtitle={t(`introduction.${key}.text`)}
          />
        ))}
      </ListCard>
      <AppText variant="caption" color="textMuted">
        {t('introduction.limits', { size: MAX_FILE_SIZE_MB })}
      </AppText>
    </>
  );
}
