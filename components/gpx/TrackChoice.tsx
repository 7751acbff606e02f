import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import type { GpxFile } from '@/lib/gpx/readGpxFile';
import type { GpxTrack } from '@/lib/gpx/types';
import { useFormatter } from '@/lib/i18n/useFormatter';

interface TrackChoiceProps {
  file: GpxFile;
  onChoose(track: GpxTrack): void;
}

export function TrackChoice({
  file: { fileName, tracks },
  onChoose,
}: TrackChoiceProps): ReactElement {
  const { t } = useTranslation('gpx');
  const { formatNumber } = useFormatter();
  return (
    <>
      <AppText color="textSecondary">
        {t('choice.text', { fileName, trackCount: tracks.length })}
      </AppText>
      <ListCard>
        {tracks.map((track, index) => (
          <ListRow
            key={index}
            leading={<IconTile icon="analytics-outline" />}
            title={track.name ?? t('choice.unnamed', { number: index + 1 })}
            subtitle={t('choice.pointCount', {
              pointCount: formatNumber(
                track.segments.reduce((count, points) => count + points.length, 0),
              ),
            })}
            onPress={() => onChoose(track)}
          />
        ))}
      </ListCard>
    </>
  );
}
