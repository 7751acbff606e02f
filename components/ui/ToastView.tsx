import { type ReactElement } from 'react';
import { View } from 'react-native';

import { toastStore, type Toast } from '@/lib/stores/toastStore';
import { useAppStore } from '@/lib/stores/useAppStore';
import { FLOATING_SHADOW, MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/lib/theme/layout';

import { AppText } from './AppText';
import { createThemedStyles } from './createThemedStyles';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

export function ToastView({ toast }: { toast: Toast }): ReactElement {
  const styles = useStyles();
  const dismissToast = useAppStore(toastStore, (state) => state.dismissToast);
  const { id, message, action } = toast;

  useAnnouncement(message);

  return (
    <View role="alert" style={styles.toast}>
      <AppText variant="support" color="textInverse" style={styles.message}>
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
  // An action that leaves the message less than `flexBasis` wraps below it.
  message: { flexGrow: 1, flexBasis: '60%', paddingHorizontal: SPACING.lg, paddingVertical: 15 },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    justifyContent: 'center',
  },
}));
