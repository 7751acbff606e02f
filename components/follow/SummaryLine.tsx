import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { SPACING } from '@/lib/theme/layout';
import { useTheme } from '@/lib/theme/useTheme';

interface SummaryLineProps {
  icon: IconName;
  text: string;
  value?: string;
  isWarning?: boolean;
}

/** A fact on one line, which takes less of the map than a `Note`. */
export function SummaryLine({ icon, text, value, isWarning }: SummaryLineProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View accessible style={styles.line}>
      <Icon name={icon} size={18} color={isWarning ? colors.warningText : colors.textSecondary} />
      <AppText
        variant="supportStrong"
        color={isWarning ? 'warningText' : 'textPrimary'}
        style={styles.text}
      >
        {text}
      </AppText>
      {value ? (
        <AppText variant="support" color="textSecondary">
          {value}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
});
