import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Note } from '@/components/ui/Note';
import { Sheet } from '@/components/ui/Sheet';
import { savedStore } from '@/lib/stores/savedStore';
import { useAppStore } from '@/lib/stores/useAppStore';

import { SavedPlaceDetails } from './SavedPlaceDetails';

export function SavedPlaceSheet({ savedPlaceId }: { savedPlaceId: string }): ReactElement {
  const { t } = useTranslation('saved');
  const place = useAppStore(savedStore, ({ places }) =>
    places.find(({ id }) => id === savedPlaceId),
  );
  if (place) return <SavedPlaceDetails place={place} />;
  return (
    <Sheet title={t('place.eyebrow')}>
      <Note icon="bookmark-outline" text={t('gone')} />
    </Sheet>
  );
}
