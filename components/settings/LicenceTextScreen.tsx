import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { LICENCE_CATALOGUE } from '@/lib/licences/licenceCatalogue';
import { SPACING } from '@/lib/theme/layout';

/** Shows the licence texts of the package that the `name` parameter names. */
export function LicenceTextScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const params = useLocalSearchParams<{ name?: string }>();
  const licensedPackage = LICENCE_CATALOGUE.packages.find(({ name }) => name === params.name);
  if (!licensedPackage) return <NotFoundScreen />;

  const { name, licenceId, textIndexes } = licensedPackage;
  return (
    <Screen title={t('licences.textTitle')}>
      <View style={styles.heading}>
        <AppText role="heading" variant="heading">
          {name}
        </AppText>
        {licenceId ? <Badge label={licenceId} /> : null}
      </View>
      {textIndexes.map((textIndex) => (
        <LicenceCard key={textIndex} text={LICENCE_CATALOGUE.texts[textIndex]} />
      ))}
    </Screen>
  );
}

/** Each paragraph is an element of its own, so that a screen reader can step through them. */
function LicenceCard({ text }: { text: string }): ReactElement {
  return (
    <Card isPadded>
      {text.split('\n\n').map((paragraph, index) => (
        <AppText key={index} selectable variant="support" color="textSecondary">
          {paragraph}
        </AppText>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ heading: { gap: SPACING.sm } });
