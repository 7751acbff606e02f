import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { playSelectionHaptic } from '@/components/ui/haptics';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Note } from '@/components/ui/Note';
import { Sheet } from '@/components/ui/Sheet';
import { MAP_STYLE_IDS, type MapStyleId } from '@/lib/map/types';
import { settingsStore } from '@/lib/stores/settingsStore';
import { sheetStore } from '@/lib/stores/sheetStore';
import { useAppStore } from '@/lib/stores/useAppStore';
import { SPACING } from '@/lib/theme/layout';

import { OfflineAreaRow } from './OfflineAreaRow';
import { StyleOption } from './StyleOption';
import { useMapStyleId } from './useMapStyleId';
import { useTileSource } from './useTileSource';

export function LayersSheet(): ReactElement {
  const { t } = useTranslation('layers');
  const selectedStyleId = useMapStyleId();
  const { isUnavailable } = useTileSource(selectedStyleId);
  const updateSettings = useAppStore(settingsStore, (state) => state.updateSettings);
  const pushSheet = useAppStore(sheetStore, (state) => state.pushSheet);

  function selectStyle(mapStyle: MapStyleId): void {
    playSelectionHaptic();
    void updateSettings({ mapStyle });
  }

  return (
    <Sheet title={t('title')}>
      <View role="radiogroup" aria-label={t('title')} style={styles.options}>
        {MAP_STYLE_IDS.map((styleId) => (
          <StyleOption
            key={styleId}
            styleId={styleId}
            isSelected={styleId === selectedStyleId}
            onSelect={selectStyle}
          />
        ))}
      </View>
      {isUnavailable && <Note icon="cloud-offline-outline" text={t('unavailable')} />}
      <ListCard>
        <OfflineAreaRow />
        <ListRow
          title={t('legend')}
          leading={<IconTile icon="list-outline" />}
          onPress={() => pushSheet({ type: 'legend' })}
        />
      </ListCard>
    </Sheet>
  );
}

const styles = StyleSheet.create({ options: { flexDirection: 'row', gap: SPACING.xs } });
