import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/lib/stores/deviceStore';

import { Button } from './Button';

/** A button that is disabled offline, and then says "Needs internet". */
export function OnlineButton(
  props: Omit<ComponentProps<typeof Button>, 'detail' | 'isDisabled'>,
): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <Button {...props} isDisabled={!isOnline} detail={isOnline ? undefined : t('needsInternet')} />
  );
}
