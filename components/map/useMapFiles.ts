import { useEffect, useState } from 'react';

import type { MapFiles } from '@/lib/services/MapAssets';
import { useServices } from '@/lib/services/ServicesContext';

interface MapFilesState {
  files: MapFiles | null;
  hasFailed: boolean;
  retryLoad(): void;
}

export function useMapFiles(): MapFilesState {
  const { mapAssets } = useServices();
  const [files, setFiles] = useState<MapFiles | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!hasFailed) mapAssets.loadFiles().then(setFiles, () => setHasFailed(true));
  }, [mapAssets, hasFailed]);

  return { files, hasFailed, retryLoad: () => setHasFailed(false) };
}
