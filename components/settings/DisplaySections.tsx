import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { APPEARANCES, LANGUAGE_PREFERENCES } from '@/lib/settings/settings';
import { settingsStore } from '@/lib/stores/settingsStore';
import { useAppStore } from '@/lib/stores/useAppStore';

export function DisplaySections(): ReactElement {
  const { t } = useTranslation('settings');
  const settings = useAppStore(settingsStore, (state) => state.settings);
  const updateSettings = useAppStore(settingsStore, (state) => state.updateSettings);

  return (
    <>
      <Section title={t('appearance.title')}>
        <SegmentedControl
          label={t('appearance.title')}
          options={APPEARANCES.map((value) => ({ value, label: t(`appearance.${value}`) }))}
          value={settings.appearance}
          onChange={(appearance) => updateSettings({ appearance })}
        />
      </Section>
      <Section title={t('language.title')}>
        <SegmentedControl
          label={t('language.title')}
          options={LANGUAGE_PREFERENCES.map((value) => ({ value, label: t(`language.${value}`) }))}
          value={settings.language}
          onChange={(language) => updateSettings({ language })}
        />
      </Section>
    </>
  );
}
