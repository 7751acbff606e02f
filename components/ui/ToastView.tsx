import { type ReactElement } from 'react';
import { PixelRatio, View } from 'react-native';

import { toastStore, type Toast } from '@/lib/stores/toastStore';
import { useAppStore } from '@/lib/stores/useAppStore';
import { FLOATING_SHADOW, MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/lib/theme/layout';

import { AppText } from './AppText';
import { createThemedStyles } from './createThemedStyles';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

/** With less room than this for the message, at the system's font scale, the action wraps below. */
const MIN_MESSAGE_WIDTH = 180;

export function ToastView({ toast }: { toast: Toast }): ReactElement {
  const styles = useStyles();
  const dismissToast = useAppStore(toastStore, (state) => state.dismissToast);
  const { id, message, action } = toast;

  useAnnouncement(message);

  return (
    <View role="alert" style={styles.toast}>
      <AppText
        variant="support"
        color="textInverse"
        style={[styles.message, { flexBasis: MIN_MESSAGE_WIDTH * PixelRatio.getFontScale() }]}
      >
        {message}
      </AppText>
      {action && (
        <Touchable
          aria-label={action.label}
          onPress={() => {
            dismissToast(id);
            action.onPress();
          }}
          style={styles.action}
        >
          <AppText variant="supportStrong" color="accentInverse">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    borderRadius: RADIUS.button,
    backgroundColor: colors.surfaceInverse,
    boxShadow: FLOATING_SHADOW,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  message: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.lg, paddingVertical: 15 },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    justifyContent: 'center',
  },
}));
