import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useFormatter } from '@/lib/i18n/useFormatter';
import { PACE_PRESETS } from '@/lib/settings/settings';
import { settingsStore } from '@/lib/stores/settingsStore';
import { useAppStore } from '@/lib/stores/useAppStore';

import { NumberSettingRow } from './NumberSettingRow';

export function WalkingSection(): ReactElement {
  const { t } = useTranslation('settings');
  const { formatNumber } = useFormatter();
  const selectedPaceKmh = useAppStore(settingsStore, (state) => state.settings.paceKmh);
  const updateSettings = useAppStore(settingsStore, (state) => state.updateSettings);

  return (
    <Section title={t('walking.title')}>
      <SegmentedControl<number>
        label={t('walking.title')}
        options={PACE_PRESETS.map(({ name, paceKmh }) => ({
          value: paceKmh,
          label: t(`walking.${name}`),
          detail: `${formatNumber(paceKmh, 1)} km/h`,
        }))}
        value={selectedPaceKmh}
        onChange={(paceKmh) => updateSettings({ paceKmh })}
      />
      <ListCard>
        <NumberSettingRow settingKey="weightKg" href="/settings/weight" />
        <ListRow title={t('units.title')} value={t('units.metric')} />
      </ListCard>
    </Section>
  );
}
