import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { StateMessage } from '@/components/ui/StateMessage';
import type { GpxError } from '@/lib/gpx/GpxError';
import {
  MAX_FILE_SIZE_MB,
  MAX_TRACK_COUNT,
  MAX_TRACK_LENGTH_KM,
  MAX_WAYPOINT_COUNT,
} from '@/lib/gpx/limits';

interface ImportErrorMessageProps {
  error: GpxError;
  /** Null if the picker itself failed. */
  fileName: string | null;
}

export function ImportErrorMessage({
  error: { code, lineNumber },
  fileName,
}: ImportErrorMessageProps): ReactElement {
  const { t } = useTranslation('gpx');
  const values = {
    line: lineNumber,
    size: MAX_FILE_SIZE_MB,
    length: MAX_TRACK_LENGTH_KM,
    limit: MAX_WAYPOINT_COUNT,
    trackLimit: MAX_TRACK_COUNT,
  };
  return (
    <>
      {fileName !== null && (
        <ListCard>
          <ListRow leading={<IconTile icon="document-outline" />} title={fileName} />
        </ListCard>
      )}
      <StateMessage
        icon={code === 'outside_park' ? 'map-outline' : 'alert-circle-outline'}
        tone="error"
        title={t(`errors.${code}.title`, values)}
        text={t(`errors.${code}.text`, values)}
      />
    </>
  );
}
