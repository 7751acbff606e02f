import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { navigateToTab } from '@/components/ui/navigation';
import { StateMessage } from '@/components/ui/StateMessage';
import { savedStore } from '@/lib/stores/savedStore';
import { useAppStore } from '@/lib/stores/useAppStore';
import { useTheme } from '@/lib/theme/useTheme';

import { useSavedReadProblems } from './useSavedReadProblems';

/** Says that nothing is saved only when storage has confirmed it. */
export function SavedEmptyState(): ReactElement {
  const { t } = useTranslation('saved');
  const { colors } = useTheme();
  const isHydrated = useAppStore(savedStore, (state) => state.isHydrated);
  const hasReadFailed = useSavedReadProblems().includes('read_failed');

  return (
    <View style={styles.container}>
      {!isHydrated && <ActivityIndicator aria-label={t('loading')} color={colors.accentText} />}
      {isHydrated && !hasReadFailed && (
        <StateMessage
          icon="bookmark-outline"
          text={t('empty')}
          action={{ label: t('explore'), onPress: () => navigateToTab('/explore') }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1, justifyContent: 'center' } });
