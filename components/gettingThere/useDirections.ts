import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useOpenLink } from '@/components/ui/useOpenLink';
import { useLanguage } from '@/lib/i18n/useLanguage';
import { getDrivingUrl } from '@/lib/links/getDrivingUrl';
import { getJourneyUrl } from '@/lib/links/getJourneyUrl';
import type { Poi } from '@/lib/park/types';

interface Directions {
  drive(poi: Poi): void;
  planJourneyTo(poi: Poi): void;
  planJourneyFrom(poi: Poi): void;
}

/** Hands a POI to the device's maps app or to the journey planner. */
export function useDirections(): Directions {
  const { t } = useTranslation('gettingThere');
  const language = useLanguage();
  const { openExternalUrl } = useOpenLink();
  const platform = Platform.OS === 'android' ? 'android' : 'ios';
  const journeyOptions = { failureMessage: t('plannerFailed') };
  return {
    drive: (poi) =>
      openExternalUrl(getDrivingUrl(poi, platform), { failureMessage: t('mapsFailed') }),
    planJourneyTo: (poi) =>
      openExternalUrl(getJourneyUrl(poi, 'destination', language), journeyOptions),
    planJourneyFrom: (poi) =>
      openExternalUrl(getJourneyUrl(poi, 'origin', language), journeyOptions),
  };
}
