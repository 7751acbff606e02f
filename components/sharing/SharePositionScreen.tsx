import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LocationStateMessage } from '@/components/location/LocationStateMessage';
import { useLocationDemand } from '@/components/location/useLocationDemand';
import { useRequestLocation } from '@/components/location/useRequestLocation';
import { useHasPass } from '@/components/pass/useHasPass';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Note } from '@/components/ui/Note';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useLanguage } from '@/lib/i18n/useLanguage';
import { buildPositionMessage } from '@/lib/sharing/buildPositionMessage';
import { locationStore } from '@/lib/stores/locationStore';
import { shareLogStore } from '@/lib/stores/shareLogStore';
import { toastStore } from '@/lib/stores/toastStore';
import { useAppStore } from '@/lib/stores/useAppStore';

import { CallEmergencyButton } from './CallEmergencyButton';
import { EmergencyCard } from './EmergencyCard';
import { PositionCard } from './PositionCard';
import { ShareHistory } from './ShareHistory';

export function SharePositionScreen(): ReactElement {
  const { t } = useTranslation(['sharing', 'common']);
  const language = useLanguage();
  const hasPass = useHasPass();
  const requestLocation = useRequestLocation();
  const fix = useAppStore(locationStore, (state) => state.fix);
  const sharePosition = useAppStore(shareLogStore, (state) => state.sharePosition);
  const showToast = useAppStore(toastStore, (state) => state.showToast);
  useLocationDemand();

  useEffect(() => {
    if (hasPass) void requestLocation();
  }, [hasPass, requestLocation]);

  function handleSharePress(): void {
    if (fix === null) return;
    const message = buildPositionMessage(fix, language, Date.now());
    sharePosition(randomUUID(), fix, { title: t('subject'), message }).catch(() =>
      showToast({ message: t('failed') }),
    );
  }

  return (
    <Screen
      title={t('title')}
      actions={
        <ButtonRow>
          <CallEmergencyButton />
          {hasPass ? (
            <Button
              icon="share-outline"
              label={t('share')}
              isDisabled={fix === null}
              onPress={handleSharePress}
            />
          ) : (
            <Button
              icon="lock-closed"
              label={t('common:unlockWithPass')}
              onPress={() => router.navigate('/pass')}
            />
          )}
        </ButtonRow>
      }
    >
      <Section title={t('yourPosition')}>
        {hasPass ? (
          <LocationStateMessage />
        ) : (
          <Note icon="lock-closed-outline" title={t('locked.title')} text={t('locked.text')} />
        )}
        {fix && (
          <>
            <PositionCard fix={fix} />
            <AppText variant="caption" color="textMuted">
              {t('worksOffline')}
            </AppText>
          </>
        )}
      </Section>
      <Section title={t('emergency.title')}>
        <EmergencyCard />
      </Section>
      <ShareHistory />
    </Screen>
  );
}
