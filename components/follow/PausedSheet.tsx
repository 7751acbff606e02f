import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Note } from '@/components/ui/Note';
import { Sheet } from '@/components/ui/Sheet';
import type { FollowState } from '@/lib/follow/followState';

import { useRouteOverview } from './useRouteOverview';
import { useStopFollowing } from './useStopFollowing';

/** Keeps the route on the map after the pass ends, since the hiker may still be in the forest. */
export function PausedSheet({ state }: { state: FollowState }): ReactElement {
  const { t } = useTranslation('follow');
  const { overlay, cameraTarget } = useRouteOverview(state.route);
  const stopFollowing = useStopFollowing();
  return (
    <Sheet
      eyebrow={t('paused.title')}
      title={state.session.name}
      overlay={overlay}
      cameraTarget={cameraTarget}
      actions={
        <ButtonRow>
          <Button variant="secondary" label={t('stop')} onPress={stopFollowing} />
          <Button
            icon="lock-closed"
            label={t('paused.unlock')}
            onPress={() => router.navigate('/pass')}
          />
        </ButtonRow>
      }
    >
      <Note icon="lock-closed-outline" title={t('paused.text')} text={t('paused.kept')} />
    </Sheet>
  );
}
