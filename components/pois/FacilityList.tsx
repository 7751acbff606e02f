import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Section } from '@/components/ui/Section';
import type { Facility } from '@/lib/park/types';
import { SPACING } from '@/lib/theme/layout';

import { FACILITY_ICONS } from './facilityIcons';

export function FacilityList({ facilities }: { facilities: Facility[] }): ReactElement | null {
  const { t } = useTranslation('pois');
  if (facilities.length === 0) return null;
  return (
    <Section title={t('facilities')}>
      <View style={styles.badges}>
        {facilities.map((facility) => (
          <Badge key={facility} icon={FACILITY_ICONS[facility]} label={t(`facility.${facility}`)} />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs + 2 },
});
