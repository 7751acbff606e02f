import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequirePass } from '@/components/pass/useRequirePass';
import { Button } from '@/components/ui/Button';

export function ImportGpxButton(): ReactElement {
  const { t } = useTranslation('gpx');
  const requirePass = useRequirePass();
  return (
    <Button
      isCompact
      variant="secondary"
      icon="download-outline"
      label={t('import')}
      onPress={() => requirePass(() => router.navigate('/import-gpx'))}
    />
  );
}
