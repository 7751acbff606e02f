import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineAreaRow } from '@/components/offline/OfflineAreaRow';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';

import { AboutSection } from './AboutSection';
import { DisplaySections } from './DisplaySections';
import { NumberSettingRow } from './NumberSettingRow';
import { PassRow } from './PassRow';
import { SafetySection } from './SafetySection';
import { WalkingSection } from './WalkingSection';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <Screen title={t('title')}>
      <ListCard>
        <PassRow />
        <OfflineAreaRow />
      </ListCard>
      <WalkingSection />
      <Section title={t('battery.title')}>
        <ListCard>
          <NumberSettingRow settingKey="batteryWarnPct" href="/settings/battery-warning" />
          <ListRow
            title={t('tips.title')}
            subtitle={t('tips.subtitle')}
            onPress={() => router.navigate('/settings/battery-tips')}
          />
        </ListCard>
      </Section>
      <SafetySection />
      <DisplaySections />
      <AboutSection />
    </Screen>
  );
}
