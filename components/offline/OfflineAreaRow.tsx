import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useHasPass } from '@/components/pass/useHasPass';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { offlineAreaStore } from '@/lib/stores/offlineAreaStore';
import { useAppStore } from '@/lib/stores/useAppStore';

import { useFormatBytes } from './useFormatBytes';

/** A `ListCard` row that summarises the offline areas and opens their screen. */
export function OfflineAreaRow(): ReactElement {
  const { t } = useTranslation('offline');
  const formatBytes = useFormatBytes();
  const hasPass = useHasPass();
  const areasById = useAppStore(offlineAreaStore, (state) => state.areas);
  const areas = Object.values(areasById).filter((area) => area !== undefined);
  // Areas downloaded during a trial can still be seen and deleted after it.
  const isLocked = !hasPass && areas.length === 0;

  function getSubtitle(): string {
    if (isLocked) return t('unlockWithPass', { ns: 'common' });
    if (areas.length === 0) return t('row.empty');
    if (areas.some(({ status }) => status === 'downloading')) return t('row.downloading');
    if (areas.some(({ status }) => status === 'failed')) return t('row.failed');
    return t('row.ready', { size: formatBytes(areas.reduce((sum, { bytes }) => sum + bytes, 0)) });
  }

  return (
    <ListRow
      title={t('row.title')}
      subtitle={getSubtitle()}
      leading={<IconTile icon="cloud-download-outline" />}
      endIcon={isLocked ? 'lock-closed-outline' : undefined}
      onPress={() => router.navigate(isLocked ? '/pass' : '/offline-area')}
    />
  );
}
