import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Note } from '@/components/ui/Note';
import type { ImportedTrack } from '@/lib/gpx/importedTrack';
import type { OffTrailPart } from '@/lib/gpx/trackGeometry';
import { useFormatter } from '@/lib/i18n/useFormatter';

interface OffTrailNoteProps {
  track: ImportedTrack;
  offTrailParts: readonly OffTrailPart[];
}

/** Says how much of `track` is off the park's trails, and where its figures come from. */
export function OffTrailNote({ track, offTrailParts }: OffTrailNoteProps): ReactElement {
  const { t } = useTranslation('gpx');
  const { formatDistance } = useFormatter();
  if (offTrailParts.length === 0) {
    return (
      <Note icon="checkmark-circle-outline" title={t('onTrail.title')} text={t('onTrail.text')} />
    );
  }
  const distanceM = offTrailParts.reduce((sumM, part) => sumM + part.distanceM, 0);
  return (
    <Note
      icon="git-branch-outline"
      tone="warning"
      title={t('offTrail.title', { distance: formatDistance(distanceM) })}
      text={t(track.isAscentIncomplete ? 'offTrail.withoutHeights' : 'offTrail.withHeights')}
    />
  );
}
