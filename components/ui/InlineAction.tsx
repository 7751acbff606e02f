import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/lib/theme/layout';

import { AppText, MAX_FONT_SCALE } from './AppText';
import { getToneColors, type Tone } from './tones';
import { Touchable } from './Touchable';
import type { LabelledAction } from './types';

/** The underlined action at the end of a note or a banner. */
export function InlineAction({
  action,
  tone,
  maxFontSizeMultiplier = MAX_FONT_SCALE,
}: {
  action: LabelledAction;
  tone: Tone;
  maxFontSizeMultiplier?: number;
}): ReactElement {
  const color = tone === 'neutral' ? 'accentText' : getToneColors(tone).text;
  return (
    <Touchable aria-label={action.label} onPress={() => action.onPress()} style={styles.action}>
      <AppText
        variant="supportStrong"
        color={color}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {action.label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margins keep the touch target full size without a visible gap.
  action: {
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.sm,
    marginVertical: -SPACING.sm,
    justifyContent: 'center',
  },
  label: { textDecorationLine: 'underline' },
});
