import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OnlineButton } from '@/components/ui/OnlineButton';
import { sheetStore } from '@/lib/stores/sheetStore';
import { useAppStore } from '@/lib/stores/useAppStore';

/** Starts the flyover from a trail's sheet, and returns to that sheet afterwards. */
export function FlyoverTrailButton({ trailId }: { trailId: string }): ReactElement {
  const { t } = useTranslation('flyover');
  const pushSheet = useAppStore(sheetStore, (state) => state.pushSheet);
  return (
    <OnlineButton
      variant="secondary"
      icon="material:video-3d"
      label={t('title')}
      onPress={() => pushSheet({ type: 'flyover', trailId })}
    />
  );
}
