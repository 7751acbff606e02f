import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';

export function SuggestLoopRow(): ReactElement {
  const { t } = useTranslation('measure');
  return (
    <Card>
      <ListRow
        title={t('suggestLoop')}
        subtitle={t('suggestLoopDetail')}
        leading={<IconTile icon="material:map-marker-path" />}
        onPress={() => router.navigate('/suggest-loop')}
      />
    </Card>
  );
}
