import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useStartDestination } from '@/components/hike/useStartDestination';
import { useHasPass } from '@/components/pass/useHasPass';
import { Button } from '@/components/ui/Button';
import type { Destination } from '@/lib/hike/types';

interface TimeToHereButtonProps {
  destination: Destination;
  variant: 'primary' | 'secondary';
}

export function TimeToHereButton({ destination, variant }: TimeToHereButtonProps): ReactElement {
  const { t } = useTranslation('pois');
  const hasPass = useHasPass();
  const startDestination = useStartDestination();
  return (
    <Button
      variant={variant}
      icon={hasPass ? 'time-outline' : 'lock-closed-outline'}
      label={t('timeToHere')}
      accessibilityHint={hasPass ? undefined : t('needsPass')}
      onPress={() => startDestination(destination)}
    />
  );
}
