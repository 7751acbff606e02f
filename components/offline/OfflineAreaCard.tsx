import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { Note } from '@/components/ui/Note';
import { useFormatter } from '@/lib/i18n/useFormatter';
import type { MapStyleId } from '@/lib/map/types';
import { offlineAreaStore } from '@/lib/stores/offlineAreaStore';
import { useAppStore } from '@/lib/stores/useAppStore';
import { RADIUS, SPACING } from '@/lib/theme/layout';
import { getTileProvider } from '@/lib/tiles/tileProviders';

import { DeleteAreaButton } from './DeleteAreaButton';
import { DownloadProgress } from './DownloadProgress';
import { StyleSwatch } from './StyleSwatch';
import { useFormatBytes } from './useFormatBytes';

interface OfflineAreaCardProps {
  styleId: MapStyleId;
  /** A requirement of a download is not met. */
  isBlocked: boolean;
  /** A download is running. A deletion would clear cached tiles that it has already counted. */
  isBusy: boolean;
}

export function OfflineAreaCard({
  styleId,
  isBlocked,
  isBusy,
}: OfflineAreaCardProps): ReactElement {
  const { t } = useTranslation('offline');
  const { formatDate } = useFormatter();
  const formatBytes = useFormatBytes();
  const { id } = getTileProvider(styleId);
  const area = useAppStore(offlineAreaStore, (state) => state.areas[id]);
  const startDownload = useAppStore(offlineAreaStore, (state) => state.startDownload);
  const deleteArea = useAppStore(offlineAreaStore, (state) => state.deleteArea);
  const name = t(`areas.${id}.name`);

  function renderDownloadButton(label: string): ReactElement {
    return (
      <Button
        variant="accent"
        isCompact
        icon="cloud-download-outline"
        label={label}
        accessibilityLabel={`${label}: ${name}`}
        isDisabled={isBlocked || isBusy}
        onPress={() => void startDownload(styleId)}
      />
    );
  }

  return (
    <Card isPadded>
      <View style={styles.header}>
        <View style={styles.swatch}>
          <StyleSwatch styleId={styleId} />
        </View>
        <View style={styles.texts}>
          <AppText role="heading" variant="heading">
            {name}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {area?.downloadedAt
              ? `${formatBytes(area.bytes)} · ${formatDate(Date.parse(area.downloadedAt))}`
              : t(`areas.${id}.description`)}
          </AppText>
          {area?.status === 'ready' && (
            <Badge tone="accent" icon="checkmark-circle" label={t('ready')} />
          )}
        </View>
      </View>
      {!area && renderDownloadButton(t('download'))}
      {area?.status === 'downloading' && <DownloadProgress />}
      {area?.status === 'ready' && <DeleteAreaButton areaId={id} isDisabled={isBusy} />}
      {area?.failure && (
        <>
          <Note tone="error" icon="alert-circle-outline" text={t(`failures.${area.failure}`)} />
          <ButtonRow>
            <Button
              variant="secondary"
              isCompact
              label={t('discard')}
              accessibilityLabel={`${t('discard')}: ${name}`}
              isDisabled={isBusy}
              onPress={() => void deleteArea(id)}
            />
            {renderDownloadButton(t('retry'))}
          </ButtonRow>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  swatch: { width: 72, height: 72, borderRadius: RADIUS.button, overflow: 'hidden' },
  texts: { flex: 1, gap: 2 },
});
