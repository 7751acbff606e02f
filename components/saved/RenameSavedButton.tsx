import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import type { SavedReference } from '@/lib/saved/savedEntries';

import { useSavedActions } from './useSavedActions';

/** For the header of a saved record's sheet. */
export function RenameSavedButton(reference: SavedReference): ReactElement {
  const { t } = useTranslation('saved');
  const { openRename } = useSavedActions();
  return (
    <IconButton
      icon="material:pencil-outline"
      label={t('rename')}
      onPress={() => openRename(reference)}
    />
  );
}
