import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { createThemedStyles } from '@/components/ui/createThemedStyles';
import { RADIUS } from '@/lib/theme/layout';

export const BADGE_SIZE = 24;

/** The lettered disc of a waypoint, as the map draws it. An empty slot is an outline. */
export function WaypointBadge({
  label,
  isEmpty,
}: {
  label: string;
  isEmpty: boolean;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.badge, isEmpty && styles.empty]}>
      <AppText
        variant="captionStrong"
        color={isEmpty ? 'accentText' : 'textOnAccent'}
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: colors.accentFill,
    backgroundColor: colors.accentFill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  empty: { backgroundColor: colors.surface },
}));
