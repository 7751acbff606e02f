import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { MapChip } from '@/components/ui/MapChip';
import { tileStore } from '@/lib/stores/tileStore';
import { useAppStore } from '@/lib/stores/useAppStore';

import { useMapStyleId } from './useMapStyleId';
import { useTileSource } from './useTileSource';

/** Shown while the built-in map replaces the selected style. Dismissing collapses it to a chip. */
export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation('layers');
  const { isUnavailable } = useTileSource(useMapStyleId());
  const isCollapsed = useAppStore(tileStore, (state) => state.isBannerCollapsed);
  const setCollapsed = useAppStore(tileStore, (state) => state.setBannerCollapsed);

  if (!isUnavailable) return null;
  if (isCollapsed) {
    return (
      <View style={styles.chip}>
        <MapChip
          icon="cloud-offline-outline"
          label={t('banner.chip')}
          onPress={() => setCollapsed(false)}
        />
      </View>
    );
  }
  return (
    <Banner
      icon="cloud-offline-outline"
      title={t('banner.title')}
      text={t('banner.text')}
      onDismiss={() => setCollapsed(true)}
    />
  );
}

const styles = StyleSheet.create({ chip: { alignSelf: 'flex-start' } });
