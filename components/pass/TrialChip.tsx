import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MapChip } from '@/components/ui/MapChip';
import { getTrialRemainingMinutes, isTrialEnding } from '@/lib/entitlement/trialTime';
import { entitlementStore } from '@/lib/stores/entitlementStore';
import { useAppStore } from '@/lib/stores/useAppStore';

/** Counts down the trial's last minutes on the map, for a hiker who missed the toast. */
export function TrialChip(): ReactElement | null {
  const { t } = useTranslation('pass');
  const entitlement = useAppStore(entitlementStore, (state) => state.entitlement);

  if (!isTrialEnding(entitlement)) return null;
  return (
    <View style={styles.chip}>
      <MapChip
        icon="hourglass-outline"
        color="warningText"
        label={t('trialLeft', { minutes: getTrialRemainingMinutes(entitlement) })}
        onPress={() => router.navigate('/pass')}
      />
    </View>
  );
}

const styles = StyleSheet.create({ chip: { alignSelf: 'flex-start' } });
