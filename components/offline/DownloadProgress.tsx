import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { offlineAreaStore } from '@/lib/stores/offlineAreaStore';
import { useAppStore } from '@/lib/stores/useAppStore';

import { useFormatBytes } from './useFormatBytes';

export function DownloadProgress(): ReactElement {
  const { t } = useTranslation('offline');
  const formatBytes = useFormatBytes();
  const progress = useAppStore(offlineAreaStore, (state) => state.progress);
  const cancelDownload = useAppStore(offlineAreaStore, (state) => state.cancelDownload);
  // The total is unknown until the first tiles are queued, so an earlier fraction would jump back.
  const hasStarted = progress !== null && progress.tileCount > 0;

  return (
    <>
      <ProgressBar fraction={hasStarted ? progress.fraction : 0} label={t('row.downloading')} />
      <AppText variant="support" color="textSecondary">
        {hasStarted
          ? t('progress', {
              percent: Math.floor(progress.fraction * 100),
              size: formatBytes(progress.bytes),
            })
          : t('starting')}
      </AppText>
      <Button variant="secondary" isCompact label={t('cancel')} onPress={cancelDownload} />
    </>
  );
}
