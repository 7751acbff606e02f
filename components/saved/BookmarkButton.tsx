import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';

import type { SaveToggle } from './types';

export type BookmarkVariant = 'muted' | 'plain';

interface BookmarkButtonProps extends SaveToggle {
  name: string;
  variant?: BookmarkVariant;
}

export function BookmarkButton({
  name,
  variant,
  isSaved,
  toggleSaved,
}: BookmarkButtonProps): ReactElement {
  const { t } = useTranslation('saved');
  return (
    <IconButton
      variant={variant}
      icon={isSaved ? 'bookmark' : 'bookmark-outline'}
      label={t(isSaved ? 'unsave' : 'save', { name })}
      isSelected={isSaved}
      onPress={toggleSaved}
    />
  );
}
