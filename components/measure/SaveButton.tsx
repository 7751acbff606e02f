import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SaveToggle } from '@/components/saved/types';
import { Button } from '@/components/ui/Button';

interface SaveButtonProps extends SaveToggle {
  /** The label while the record is not saved. */
  label: string;
  isDisabled?: boolean;
}

export function SaveButton({
  label,
  isSaved,
  toggleSaved,
  isDisabled,
}: SaveButtonProps): ReactElement {
  const { t } = useTranslation('measure');
  return (
    <Button
      variant={isSaved ? 'accent' : 'primary'}
      icon={isSaved ? 'bookmark' : 'bookmark-outline'}
      label={isSaved ? t('saved') : label}
      accessibilityHint={isSaved ? t('removeFromSaved') : undefined}
      isDisabled={isDisabled}
      onPress={toggleSaved}
    />
  );
}
