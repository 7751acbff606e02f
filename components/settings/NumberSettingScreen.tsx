import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldScreen, type FieldValidation } from '@/components/ui/FieldScreen';
import { parseNumberInput } from '@/lib/settings/parseNumberInput';
import { NUMBER_RULES, type NumberSettingKey } from '@/lib/settings/settings';
import { settingsStore } from '@/lib/stores/settingsStore';
import { useAppStore } from '@/lib/stores/useAppStore';

import { useFormatSetting } from './useFormatSetting';

export function WeightScreen(): ReactElement {
  return <NumberSettingScreen settingKey="weightKg" />;
}

export function BatteryWarningScreen(): ReactElement {
  return <NumberSettingScreen settingKey="batteryWarnPct" />;
}

function NumberSettingScreen({ settingKey }: { settingKey: NumberSettingKey }): ReactElement {
  const { t } = useTranslation('settings');
  const { formatValue, formatWithUnit } = useFormatSetting(settingKey);
  const value = useAppStore(settingsStore, (state) => state.settings[settingKey]);
  const updateSettings = useAppStore(settingsStore, (state) => state.updateSettings);
  const rule = NUMBER_RULES[settingKey];

  function validateNumber(text: string): FieldValidation {
    const result = parseNumberInput(text, rule);
    switch (result.status) {
      case 'ok':
        return { save: () => updateSettings({ [settingKey]: result.value }) };
      case 'too_precise':
        return { error: t(`${settingKey}.too_precise`) };
      default:
        return {
          error: t(`number.${result.status}`, {
            min: rule.min,
            max: formatWithUnit(rule.max),
            current: formatWithUnit(value),
          }),
        };
    }
  }

  return (
    <FieldScreen
      title={t(`${settingKey}.title`)}
      label={t(`${settingKey}.label`)}
      unit={rule.unit}
      inputMode={rule.fractionDigits > 0 ? 'decimal' : 'numeric'}
      initialText={formatValue(value)}
      getHint={() => t(`${settingKey}.hint`)}
      validateText={validateNumber}
    />
  );
}
