import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { Trail } from '@/lib/park/types';
import { SPACING } from '@/lib/theme/layout';

import { MarkingSymbol } from './MarkingSymbol';

/** A trail's marking as a symbol and in words, so that colour is never the only sign. */
export function MarkingLabel({ trail, detail }: { trail: Trail; detail?: string }): ReactElement {
  const { t } = useTranslation('trails');
  const marking = t(`marking.${trail.marking}`);
  return (
    <View style={styles.row}>
      <MarkingSymbol trail={trail} />
      <AppText
        variant="support"
        color="textSecondary"
        maxFontSizeMultiplier={1.5}
        style={styles.text}
      >
        {detail ? `${marking} · ${detail}` : marking}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flexShrink: 1 },
});
