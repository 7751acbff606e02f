import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { getTrialRemainingMinutes } from '@/lib/entitlement/trialTime';
import { entitlementStore } from '@/lib/stores/entitlementStore';
import { useAppStore } from '@/lib/stores/useAppStore';

export function PassRow(): ReactElement {
  const { t } = useTranslation(['settings', 'pass']);
  const entitlement = useAppStore(entitlementStore, (state) => state.entitlement);

  function getSubtitle(): string {
    switch (entitlement.state) {
      case 'none':
        return t('pass.none');
      case 'trial':
        return t('pass:trialLeft', { minutes: getTrialRemainingMinutes(entitlement) });
      case 'active':
        return t('pass:states.activeTitle');
      case 'expired':
        return t(entitlement.productId ? 'pass:states.revokedTitle' : 'pass:states.expiredTitle');
    }
  }

  return (
    <ListRow
      title={t('pass.title')}
      subtitle={getSubtitle()}
      leading={
        <IconTile
          icon={entitlement.state === 'active' ? 'checkmark-circle-outline' : 'ticket-outline'}
        />
      }
      onPress={() => router.navigate('/pass')}
    />
  );
}
