import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Note } from '@/components/ui/Note';
import { type DownloadBlocker, REQUIRED_FREE_BYTES } from '@/lib/offline/getDownloadBlocker';

import { useFormatBytes } from './useFormatBytes';

export function DownloadBlockerNote({ blocker }: { blocker: DownloadBlocker }): ReactElement {
  const { t } = useTranslation('offline');
  const formatBytes = useFormatBytes();

  switch (blocker) {
    case 'no_pass':
      return (
        <Note
          icon="lock-closed-outline"
          text={t('blockers.noPass')}
          action={{
            label: t('unlockWithPass', { ns: 'common' }),
            onPress: () => router.navigate('/pass'),
          }}
        />
      );
    case 'offline':
      return (
        <Note
          icon="cloud-offline-outline"
          title={t('needsInternet', { ns: 'common' })}
          text={t('blockers.offline')}
        />
      );
    case 'low_space':
      return (
        <Note
          tone="warning"
          icon="warning-outline"
          title={t('blockers.lowSpaceTitle')}
          text={t('blockers.lowSpace', { size: formatBytes(REQUIRED_FREE_BYTES) })}
        />
      );
  }
}
