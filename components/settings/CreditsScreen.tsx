import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Note } from '@/components/ui/Note';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { CREDIT_GROUPS } from '@/lib/settings/credits';

import { CreditRow } from './CreditRow';

export function CreditsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <Screen title={t('credits.title')}>
      <Note icon="information-circle-outline" text={t('independence')} />
      {CREDIT_GROUPS.map(({ id, credits }) => (
        <Section key={id} title={t(`credits.groups.${id}`)}>
          <ListCard>
            {credits.map((credit) => (
              <CreditRow key={credit.id} credit={credit} />
            ))}
          </ListCard>
        </Section>
      ))}
      <ListCard>
        <ListRow
          title={t('licences.title')}
          subtitle={t('licences.subtitle')}
          onPress={() => router.navigate('/settings/licences')}
        />
      </ListCard>
      <AppText variant="caption" color="textMuted">
        {t('credits.adaptation')}
      </AppText>
    </Screen>
  );
}
