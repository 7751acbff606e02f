import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { OnlineButton } from '@/components/ui/OnlineButton';
import type { Poi } from '@/lib/park/types';
import { SPACING } from '@/lib/theme/layout';

import { useDirections } from './useDirections';

export function DriveButton({ parking }: { parking: Poi }): ReactElement {
  const { t } = useTranslation('gettingThere');
  const { drive } = useDirections();
  return (
    <OnlineButton
      isCompact
      variant="accent"
      label={t('drive')}
      accessibilityLabel={`${t('drive')}: ${parking.name}`}
      onPress={() => drive(parking)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: 68,
    // Narrow enough that a long Finnish name beside it does not break inside a word.
    maxWidth: '30%',
    // Clears the row's divider where large text wraps the button onto its own line.
    marginVertical: SPACING.sm,
    paddingHorizontal: SPACING.sm,
  },
});
