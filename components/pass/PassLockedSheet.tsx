import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Note } from '@/components/ui/Note';
import { Sheet } from '@/components/ui/Sheet';
import { canStartTrial } from '@/lib/entitlement/entitlement';
import { entitlementStore } from '@/lib/stores/entitlementStore';
import { useAppStore } from '@/lib/stores/useAppStore';

interface PassLockedSheetProps {
  title: string;
  /** Defaults to closing the sheet. */
  onClose?(): void;
}

/** Replaces a pass-only sheet while the pass is absent. */
export function PassLockedSheet({ title, onClose }: PassLockedSheetProps): ReactElement {
  const { t } = useTranslation('pass');
  const hasTrialOffer = useAppStore(entitlementStore, (state) => canStartTrial(state.entitlement));

  return (
    <Sheet
      eyebrow={t('eyebrow')}
      title={title}
      onClose={onClose}
      actions={
        <Button
          icon="lock-closed"
          label={t('unlockWithPass', { ns: 'common' })}
          onPress={() => router.navigate('/pass')}
        />
      }
    >
      <Note icon="lock-closed-outline" text={t(hasTrialOffer ? 'lockedWithTrial' : 'locked')} />
    </Sheet>
  );
}
