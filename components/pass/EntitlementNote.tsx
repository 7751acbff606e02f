import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Note } from '@/components/ui/Note';
import type { Entitlement } from '@/lib/entitlement/entitlement';
import { getTrialRemainingMinutes, isTrialEnding } from '@/lib/entitlement/trialTime';

/** States what the hiker has now. Renders nothing before a trial or a purchase. */
export function EntitlementNote({
  entitlement,
}: {
  entitlement: Entitlement;
}): ReactElement | null {
  const { t } = useTranslation('pass');
  switch (entitlement.state) {
    case 'none':
      return null;
    case 'trial':
      return (
        <Note
          tone={isTrialEnding(entitlement) ? 'warning' : 'accent'}
          icon="hourglass-outline"
          title={t('trialLeft', { minutes: getTrialRemainingMinutes(entitlement) })}
          text={t('states.trial')}
        />
      );
    case 'active':
      return (
        <Note
          tone="accent"
          icon="checkmark-circle"
          title={t('states.activeTitle')}
          text={t('states.active')}
        />
      );
    case 'expired':
      return (
        <Note
          icon="lock-closed-outline"
          title={t(entitlement.productId ? 'states.revokedTitle' : 'states.expiredTitle')}
          text={t('states.expired')}
        />
      );
  }
}
