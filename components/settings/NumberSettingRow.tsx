import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import type { NumberSettingKey } from '@/lib/settings/settings';
import { settingsStore } from '@/lib/stores/settingsStore';
import { useAppStore } from '@/lib/stores/useAppStore';

import { useFormatSetting } from './useFormatSetting';

interface NumberSettingRowProps {
  settingKey: NumberSettingKey;
  /** The route that edits the value. */
  href: string;
}

export function NumberSettingRow({ settingKey, href }: NumberSettingRowProps): ReactElement {
  const { t } = useTranslation('settings');
  const { formatWithUnit } = useFormatSetting(settingKey);
  const value = useAppStore(settingsStore, (state) => state.settings[settingKey]);
  return (
    <ListRow
      title={t(`${settingKey}.title`)}
      subtitle={t(`${settingKey}.subtitle`)}
      value={formatWithUnit(value)}
      endIcon="chevron-forward"
      onPress={() => router.navigate(href)}
    />
  );
}
