import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '@/components/ui/createThemedStyles';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { usePark } from '@/components/ui/usePark';
import { useFormatter } from '@/lib/i18n/useFormatter';
import { findPoi } from '@/lib/park/findPoi';
import { getTrailPoints } from '@/lib/park/getTrailPoints';
import type { Trail, TrailPoint } from '@/lib/park/types';
import { sheetStore } from '@/lib/stores/sheetStore';
import { useAppStore } from '@/lib/stores/useAppStore';
import { RADIUS } from '@/lib/theme/layout';
import { useTheme } from '@/lib/theme/useTheme';

import { PoiIcon } from './PoiIcon';

const POINT_ICONS: Record<TrailPoint['type'], IconName> = {
  start: 'flag-outline',
  end: 'flag',
  poi: 'location',
  lake: 'material:waves',
  crossing: 'material:sign-direction',
};

/** A trail's intermediate points with their distance from the start. */
export function TrailPointList({ trail }: { trail: Trail }): ReactElement {
  const { t } = useTranslation('trails');
  const styles = useStyles();
  const { colors } = useTheme();
  const { formatKilometres } = useFormatter();
  const park = usePark();
  const pushSheet = useAppStore(sheetStore, (state) => state.pushSheet);
  const points = getTrailPoints(park, trail);
  return (
    <Section title={t('alongTheWay')}>
      <View>
        {points.map((point) => {
          const poi = point.poiId ? findPoi(park, point.poiId) : undefined;
          return (
            <ListRow
              key={point.id}
              isFlush
              title={point.name}
              value={formatKilometres(point.distanceFromStartM)}
              onPress={poi ? () => pushSheet({ type: 'poi', poiId: poi.id }) : undefined}
              leading={
                poi ? (
                  <PoiIcon category={poi.category} size={30} />
                ) : (
                  <View style={styles.disc}>
                    <Icon name={POINT_ICONS[point.type]} color={colors.textSecondary} size={16} />
                  </View>
                )
              }
            />
          );
        })}
      </View>
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  disc: {
    width: 30,
    height: 30,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceMuted,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
