import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useHasPass } from '@/components/pass/useHasPass';
import { useRequirePass } from '@/components/pass/useRequirePass';
import { Button } from '@/components/ui/Button';

/** Opens loop suggestions that start from the POI `poiId`. */
export function SuggestLoopButton({ poiId }: { poiId: string }): ReactElement {
  const { t } = useTranslation(['pois', 'measure']);
  const hasPass = useHasPass();
  const requirePass = useRequirePass();
  return (
    <Button
      variant="secondary"
      icon={hasPass ? 'material:map-marker-path' : 'lock-closed-outline'}
      label={t('measure:suggestLoop')}
      accessibilityHint={hasPass ? undefined : t('needsPass')}
      onPress={() => requirePass(() => router.navigate(`/suggest-loop?poiId=${poiId}`))}
    />
  );
}
