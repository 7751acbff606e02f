import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useHasPass } from '@/components/pass/useHasPass';
import { AppText } from '@/components/ui/AppText';
import { Screen } from '@/components/ui/Screen';
import { getDownloadBlocker } from '@/lib/offline/getDownloadBlocker';
import { useIsForeground, useIsOnline } from '@/lib/stores/deviceStore';
import { offlineAreaStore } from '@/lib/stores/offlineAreaStore';
import { useAppStore } from '@/lib/stores/useAppStore';
import { SPACING } from '@/lib/theme/layout';
import { TILE_PROVIDER_IDS } from '@/lib/tiles/tileProviders';

import { DownloadBlockerNote } from './DownloadBlockerNote';
import { OfflineAreaCard } from './OfflineAreaCard';
import { useFormatBytes } from './useFormatBytes';

export function OfflineAreaScreen(): ReactElement {
  const { t } = useTranslation('offline');
  const formatBytes = useFormatBytes();
  const hasPass = useHasPass();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const areas = useAppStore(offlineAreaStore, (state) => state.areas);
  const freeBytes = useAppStore(offlineAreaStore, (state) => state.freeBytes);
  const refreshFreeBytes = useAppStore(offlineAreaStore, (state) => state.refreshFreeBytes);

  // Free space changes with each download or deletion, and while the hiker is in another app.
  useEffect(() => {
    if (isForeground) void refreshFreeBytes();
  }, [areas, isForeground, refreshFreeBytes]);

  const blocker = getDownloadBlocker({ hasPass, isOnline, freeBytes });
  const isBusy = Object.values(areas).some((area) => area?.status === 'downloading');
  const hasAreaToDownload = TILE_PROVIDER_IDS.some(
    (id) => areas[id] === undefined || areas[id].status === 'failed',
  );

  return (
    <Screen title={t('title')}>
      <View style={styles.content}>
        <AppText variant="support" color="textSecondary">
          {t('intro')}
        </AppText>
        {blocker && hasAreaToDownload && <DownloadBlockerNote blocker={blocker} />}
        <OfflineAreaCard styleId="topo" isBlocked={blocker !== null} isBusy={isBusy} />
        <OfflineAreaCard styleId="satellite" isBlocked={blocker !== null} isBusy={isBusy} />
        {freeBytes !== null && (
          <AppText variant="caption" color="textMuted" style={styles.footer}>
            {t('freeSpace', { size: formatBytes(freeBytes) })}
          </AppText>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.md }, footer: { textAlign: 'center' } });
