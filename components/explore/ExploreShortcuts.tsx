import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useHasPass } from '@/components/pass/useHasPass';
import { useRequirePass } from '@/components/pass/useRequirePass';
import { SPACING } from '@/lib/theme/layout';

import { ParkRules } from './ParkRules';
import { ShortcutCard } from './ShortcutCard';

/** The entry to loop suggestions, and the park's rules, which expand in place. */
export function ExploreShortcuts(): ReactElement {
  const { t } = useTranslation(['explore', 'pois', 'measure']);
  const hasPass = useHasPass();
  const requirePass = useRequirePass();
  const [areRulesExpanded, setAreRulesExpanded] = useState(false);
  return (
    <>
      <View style={styles.row}>
        <ShortcutCard
          label={t('measure:suggestLoop')}
          icon="material:map-marker-path"
          endIcon={hasPass ? 'chevron-forward' : 'lock-closed'}
          accessibilityHint={hasPass ? undefined : t('pois:needsPass')}
          onPress={() => requirePass(() => router.navigate('/suggest-loop'))}
        />
        <ShortcutCard
          label={t('rules.title')}
          icon="leaf-outline"
          endIcon={areRulesExpanded ? 'chevron-up' : 'chevron-down'}
          isExpanded={areRulesExpanded}
          onPress={() => setAreRulesExpanded(!areRulesExpanded)}
        />
      </View>
      {areRulesExpanded && <ParkRules />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
