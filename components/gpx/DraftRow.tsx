import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { useShowSheet } from '@/components/ui/useShowSheet';
import { importedTrackStore } from '@/lib/stores/importedTrackStore';
import { useAppStore } from '@/lib/stores/useAppStore';

/** Reopens the unsaved import, whose sheet closes at any press on the map. */
export function DraftRow(): ReactElement | null {
  const { t } = useTranslation('gpx');
  const draft = useAppStore(importedTrackStore, (state) => state.draft);
  const showSheet = useShowSheet();
  if (!draft) return null;
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="analytics-outline" />}
        title={draft.name}
        subtitle={t('lastDraft')}
        onPress={() => showSheet({ type: 'importedTrack', importedTrackId: draft.id })}
      />
    </ListCard>
  );
}
