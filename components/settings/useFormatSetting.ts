import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/lib/i18n/useFormatter';
import type { NumberSettingKey } from '@/lib/settings/settings';

interface SettingFormatter {
  /** Shows as many decimals as `value` has. */
  formatValue(value: number): string;
  formatWithUnit(value: number): string;
}

export function useFormatSetting(settingKey: NumberSettingKey): SettingFormatter {
  const { t } = useTranslation('settings');
  const { formatNumber } = useFormatter();

  function formatValue(value: number): string {
    const [, fraction = ''] = String(value).split('.');
    return formatNumber(value, fraction.length);
  }

  return {
    formatValue,
    formatWithUnit: (value) => t(`${settingKey}.value`, { value: formatValue(value) }),
  };
}
