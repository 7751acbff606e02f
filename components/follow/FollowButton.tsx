import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonVariant } from '@/components/ui/Button';
import type { Coordinate } from '@/lib/geo/types';

import { useStartFollowing } from './useStartFollowing';

interface FollowButtonProps {
  name: string;
  path: readonly Coordinate[];
  trailId?: string;
  variant?: ButtonVariant;
}

export function FollowButton({
  variant = 'secondary',
  ...request
}: FollowButtonProps): ReactElement {
  const { t } = useTranslation('follow');
  const startFollowing = useStartFollowing();
  return (
    <Button
      variant={variant}
      icon="walk"
      label={t('follow')}
      onPress={() => startFollowing(request)}
    />
  );
}
