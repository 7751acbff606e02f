import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FullScreenMessage } from './FullScreenMessage';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <FullScreenMessage
      icon="trail-sign-outline"
      title={t('notFound.title')}
      text={t('notFound.text')}
      action={{ label: t('backToMap'), onPress: () => router.dismissTo('/') }}
    />
  );
}
