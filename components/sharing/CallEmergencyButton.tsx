import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useOpenLink } from '@/components/ui/useOpenLink';

/** Both platforms ask for confirmation before they dial a `tel:` link. */
const EMERGENCY_URL = 'tel:112';

/** Needs neither the pass nor internet. */
export function CallEmergencyButton(): ReactElement {
  const { t } = useTranslation('sharing');
  const { openExternalUrl } = useOpenLink();
  return (
    <Button
      variant="danger"
      icon="call"
      label={t('emergency.call')}
      onPress={() =>
        openExternalUrl(EMERGENCY_URL, {
          needsInternet: false,
          failureMessage: t('emergency.callFailed'),
        })
      }
    />
  );
}
