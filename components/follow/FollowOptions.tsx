import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Note } from '@/components/ui/Note';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { canReverse, type FollowState } from '@/lib/follow/followState';
import { isTurnaroundOverdue, type Turnaround } from '@/lib/follow/getTurnaround';
import { useFormatter } from '@/lib/i18n/useFormatter';
import { followStore } from '@/lib/stores/followStore';
import { useAppStore } from '@/lib/stores/useAppStore';

import { ReminderNote } from './ReminderNote';

interface FollowOptionsProps {
  state: FollowState;
  turnaround: Turnaround | null;
}

/** The screen lock, the reminder and the direction of travel. */
export function FollowOptions({ state, turnaround }: FollowOptionsProps): ReactElement {
  const { t } = useTranslation('follow');
  const { formatTime } = useFormatter();
  const reverseDirection = useAppStore(followStore, (store) => store.reverseDirection);
  // `state` is deferred, and a `Switch` whose `value` lags behind a press jumps back.
  const keepsScreenOn = useAppStore(
    followStore,
    ({ current }) => current?.session.keepsScreenOn ?? false,
  );
  const setKeepsScreenOn = useAppStore(followStore, (store) => store.setKeepsScreenOn);
  return (
    <>
      <SwitchRow
        isFlush
        title={t('keepScreenOn.title')}
        subtitle={t('keepScreenOn.text')}
        value={keepsScreenOn}
        onChange={setKeepsScreenOn}
      />
      {turnaround && !isTurnaroundOverdue(turnaround) && (
        <>
          <ReminderNote />
          <Note
            icon="material:weather-sunset-down"
            text={t('turnaround.explanation', { sunset: formatTime(turnaround.sunsetMs) })}
          />
        </>
      )}
      {canReverse(state) && (
        <Button
          variant="secondary"
          icon="swap-vertical"
          label={t('reverse')}
          onPress={reverseDirection}
        />
      )}
    </>
  );
}
