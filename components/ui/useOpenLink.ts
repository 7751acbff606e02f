import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/lib/services/ServicesContext';
import { deviceStore } from '@/lib/stores/deviceStore';
import { toastStore } from '@/lib/stores/toastStore';

interface OpenLink {
  /** Opens `url` in the in-app browser. */
  openWebPage(url: string): void;
  /** Hands `url` to another app. A phone call sets `needsInternet` to false. */
  openExternalUrl(
    url: string,
    options?: { needsInternet?: boolean; failureMessage?: string },
  ): void;
}

/** Opens links, and tells the hiker when one needs internet or fails to open. */
export function useOpenLink(): OpenLink {
  const { t } = useTranslation();
  const services = useServices();
  return useMemo(() => {
    const { showToast } = toastStore.getStore(services).getState();

    function openLink(
      open: () => Promise<void>,
      needsInternet: boolean,
      failureMessage: string,
    ): void {
      if (needsInternet && !deviceStore.getStore(services).getState().isOnline) {
        showToast({ message: t('needsInternet') });
        return;
      }
      open().catch(() => showToast({ message: failureMessage }));
    }

    return {
      openWebPage: (url) =>
        openLink(() => services.links.openInAppBrowser(url), true, t('linkFailed')),
      openExternalUrl: (url, { needsInternet = true, failureMessage = t('linkFailed') } = {}) =>
        openLink(() => services.links.openUrl(url), needsInternet, failureMessage),
    };
  }, [services, t]);
}
