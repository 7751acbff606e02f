import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequirePass } from '@/components/pass/useRequirePass';
import { Button } from '@/components/ui/Button';
import type { Coordinate } from '@/lib/geo/types';
import { createGpxFile } from '@/lib/gpx/createGpxFile';
import type { GpxWaypoint } from '@/lib/gpx/types';
import { useServices } from '@/lib/services/ServicesContext';
import { toastStore } from '@/lib/stores/toastStore';
import { useAppStore } from '@/lib/stores/useAppStore';

interface ExportGpxButtonProps {
  name: string;
  path: readonly Coordinate[];
  waypoints?: readonly GpxWaypoint[];
}

export function ExportGpxButton({
  name,
  path,
  waypoints = [],
}: ExportGpxButtonProps): ReactElement {
  const { t } = useTranslation('gpx');
  const { documents } = useServices();
  const requirePass = useRequirePass();
  const showToast = useAppStore(toastStore, (state) => state.showToast);
  const [isSharing, setIsSharing] = useState(false);

  async function shareGpx(): Promise<void> {
    setIsSharing(true);
    await documents
      .shareDocument(createGpxFile({ name, segments: [path], waypoints }))
      .catch(() => showToast({ message: t('exportFailed') }));
    setIsSharing(false);
  }

  return (
    <Button
      variant="secondary"
      icon="share-outline"
      label={t('export')}
      accessibilityLabel={t('exportLabel')}
      isLoading={isSharing}
      onPress={() => requirePass(() => void shareGpx())}
    />
  );
}
