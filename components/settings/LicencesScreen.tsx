import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Divider } from '@/components/ui/Divider';
import { ListRow } from '@/components/ui/ListRow';
import { Note } from '@/components/ui/Note';
import { Screen } from '@/components/ui/Screen';
import { LICENCE_CATALOGUE } from '@/lib/licences/licenceCatalogue';
import type { LicensedPackage } from '@/lib/licences/types';
import { SPACING } from '@/lib/theme/layout';

/** Fills the tallest phone screen. */
const INITIAL_ROW_COUNT = 14;

export function LicencesScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const insets = useSafeAreaInsets();
  return (
    <Screen title={t('licences.title')} isScrollable={false}>
      <FlatList
        data={LICENCE_CATALOGUE.packages}
        keyExtractor={({ name }) => name}
        renderItem={renderPackage}
        initialNumToRender={INITIAL_ROW_COUNT}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={<Note icon="code-slash-outline" text={t('licences.introduction')} />}
        ListHeaderComponentStyle={styles.header}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.xl }]}
      />
    </Screen>
  );
}

function renderPackage({ item: { name, licenceId } }: { item: LicensedPackage }): ReactElement {
  return (
    <ListRow
      isFlush
      title={name}
      subtitle={licenceId}
      onPress={() => router.navigate({ pathname: '/settings/licences/text', params: { name } })}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  header: { paddingBottom: SPACING.md },
});
