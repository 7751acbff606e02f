import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import type { Coordinate } from '@/lib/geo/types';

import { useStartFollowing } from './useStartFollowing';

interface FollowButtonProps {
  name: string;
  path: readonly Coordinate[];
  trailId?: string;
}

export function FollowButton(request: FollowButtonProps): ReactElement {
  const { t } = useTranslation('follow');
  const startFollowing = useStartFollowing();
  return (
    <Button
      variant="secondary"
      icon="walk"
      label={t('follow')}
      onPress={() => startFollowing(request)}
    />
  );
}
