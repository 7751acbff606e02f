import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';
import { StateMessage } from '@/components/ui/StateMessage';

/** Replaces a planning screen when the trial ends while it is open, or a link opens it. */
export function PlanningLockedScreen({ title }: { title: string }): ReactElement {
  const { t } = useTranslation(['measure', 'common']);
  return (
    <Screen title={title}>
      <StateMessage
        icon="lock-closed-outline"
        title={t('locked.title')}
        text={t('locked.text')}
        action={{ label: t('common:unlockWithPass'), onPress: () => router.navigate('/pass') }}
      />
    </Screen>
  );
}
