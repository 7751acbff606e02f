import { useTranslation } from 'react-i18next';

import type { LabelledAction } from '@/components/ui/types';
import { toastStore } from '@/lib/stores/toastStore';
import { useAppStore } from '@/lib/stores/useAppStore';

/** Returns a factory of "Open settings" actions, which show a toast if `openSettings` rejects. */
export function useCreateSettingsAction(): (openSettings: () => Promise<void>) => LabelledAction {
  const { t } = useTranslation('location');
  const showToast = useAppStore(toastStore, (state) => state.showToast);
  return (openSettings) => ({
    label: t('openSettings'),
    onPress: () => void openSettings().catch(() => showToast({ message: t('settingsFailed') })),
  });
}
