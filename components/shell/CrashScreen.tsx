import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { sheetStore } from '@/lib/stores/sheetStore';
import { useAppStore } from '@/lib/stores/useAppStore';

import { AppProviders } from './AppProviders';
import { FullScreenMessage } from './FullScreenMessage';

/** The root error boundary. It replaces the root layout, so it mounts the providers itself. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => SplashScreen.hide(), []);
  return (
    <AppProviders>
      <CrashMessage retry={retry} />
    </AppProviders>
  );
}

function CrashMessage({ retry }: Pick<ErrorBoundaryProps, 'retry'>): ReactElement {
  const { t } = useTranslation();
  const closeAllSheets = useAppStore(sheetStore, (state) => state.closeAllSheets);

  function restartAtMap(): void {
    // An open sheet may be what threw.
    closeAllSheets();
    void retry();
  }

  return (
    <FullScreenMessage
      icon="alert-circle-outline"
      tone="error"
      title={t('crash.title')}
      text={t('crash.text')}
      action={{ label: t('backToMap'), onPress: restartAtMap }}
    />
  );
}
