import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import {
  appendReturnToStart,
  isClosedRoute,
  MAX_WAYPOINT_COUNT,
} from '@/lib/measure/waypointSlots';
import { measureStore } from '@/lib/stores/measureStore';
import { useAppStore } from '@/lib/stores/useAppStore';
import { SPACING } from '@/lib/theme/layout';

import { openWaypointPicker } from './openWaypointPicker';

export function ExtendRouteButtons(): ReactElement {
  const { t } = useTranslation('measure');
  const { slots, editSlots } = useAppStore(measureStore, (state) => state);
  if (slots.length >= MAX_WAYPOINT_COUNT) {
    return (
      <AppText variant="caption" color="textMuted">
        {t('limitReached', { max: MAX_WAYPOINT_COUNT })}
      </AppText>
    );
  }
  return (
    <View style={styles.buttons}>
      <ButtonRow>
        <Button
          isCompact
          variant="text"
          icon="add"
          label={t('addStop')}
          onPress={() => openWaypointPicker()}
        />
        {!isClosedRoute(slots) && (
          <Button
            isCompact
            variant="text"
            icon="repeat"
            label={t('returnToStart')}
            onPress={() => editSlots(appendReturnToStart)}
          />
        )}
      </ButtonRow>
    </View>
  );
}

// Text buttons have padding of their own, which replaces most of the gap around them.
const styles = StyleSheet.create({ buttons: { marginVertical: -SPACING.md } });
