import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useStartFollowing } from '@/components/follow/useStartFollowing';
import { LatestStartNote } from '@/components/hike/LatestStartNote';
import { PassLockedSheet } from '@/components/pass/PassLockedSheet';
import { useHasPass } from '@/components/pass/useHasPass';
import { DeleteSavedButton } from '@/components/saved/DeleteSavedButton';
import { RenameSavedButton } from '@/components/saved/RenameSavedButton';
import { ElevationProfile } from '@/components/trails/ElevationProfile';
import { LockedProfile } from '@/components/trails/LockedProfile';
import { RouteStats } from '@/components/trails/RouteStats';
import { useMovingMinutes } from '@/components/trails/useMovingMinutes';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { playSuccessHaptic } from '@/components/ui/haptics';
import { Note } from '@/components/ui/Note';
import { Sheet } from '@/components/ui/Sheet';
import { getBounds } from '@/lib/geo/getBounds';
import type { ImportedTrack } from '@/lib/gpx/importedTrack';
import { decodeTrackGeometry, hasElevations, joinSegments } from '@/lib/gpx/trackGeometry';
import type { CameraTarget, MapOverlay } from '@/lib/map/types';
import { getRoutingEngine } from '@/lib/routing/getRoutingEngine';
import { importedTrackStore } from '@/lib/stores/importedTrackStore';
import { toastStore } from '@/lib/stores/toastStore';
import { useAppStore } from '@/lib/stores/useAppStore';

import { OffTrailList } from './OffTrailList';
import { OffTrailNote } from './OffTrailNote';
import { WaypointList } from './WaypointList';

export function ImportedTrackSheet({
  importedTrackId,
}: {
  importedTrackId: string;
}): ReactElement | null {
  const savedTrack = useAppStore(importedTrackStore, ({ tracks }) =>
    tracks.find(({ id }) => id === importedTrackId),
  );
  const draft = useAppStore(importedTrackStore, (state) =>
    state.draft?.id === importedTrackId ? state.draft : null,
  );
  const hasPass = useHasPass();
  const track = savedTrack ?? draft;
  if (!track) return null;
  if (!savedTrack && !hasPass) return <PassLockedSheet title={track.name} />;
  return <TrackSheet track={track} isSaved={savedTrack !== undefined} />;
}

function TrackSheet({ track, isSaved }: { track: ImportedTrack; isSaved: boolean }): ReactElement {
  const { t } = useTranslation(['gpx', 'follow']);
  const { id, name, segments, waypoints } = track;
  const hasPass = useHasPass();
  const startFollowing = useStartFollowing();
  const movingMinutes = useMovingMinutes(track);
  const saveDraft = useAppStore(importedTrackStore, (state) => state.saveDraft);
  const showToast = useAppStore(toastStore, (state) => state.showToast);
  const geometry = useMemo(() => decodeTrackGeometry(segments), [segments]);
  const path = useMemo(() => geometry.segments.flat(), [geometry]);
  const cameraTarget = useMemo(
    (): CameraTarget => ({ type: 'bounds', bounds: getBounds([...path, ...waypoints]) }),
    [path, waypoints],
  );
  const overlay = useMemo(
    (): MapOverlay => ({
      routeLines: geometry.onTrailPaths,
      dashedLines: geometry.offTrailParts.map((part) => part.path),
      pins: waypoints.map(({ lat, lon }, index) => ({ lat, lon, label: String(index + 1) })),
    }),
    [geometry, waypoints],
  );

  async function saveTrack(): Promise<void> {
    const wasSaved = await saveDraft();
    if (wasSaved) playSuccessHaptic();
    showToast({ message: t(wasSaved ? 'saved' : 'storageFull') });
  }

  const hasPath = path.length > 0;
  const hasActions = hasPath || !isSaved;
  return (
    <Sheet
      eyebrow={t(isSaved ? 'eyebrow.saved' : 'eyebrow.draft')}
      title={name}
      headerActions={isSaved && <RenameSavedButton kind="track" id={id} name={name} />}
      overlay={overlay}
      cameraTarget={cameraTarget}
      actions={
        hasActions && (
          <ButtonRow>
            {hasPath && (
              <Button
                variant={isSaved && hasPass ? 'primary' : 'secondary'}
                icon="walk"
                label={t('follow:follow')}
                onPress={() =>
                  startFollowing({
                    name,
                    path: joinSegments(getRoutingEngine(), geometry.segments),
                  })
                }
              />
            )}
            {!isSaved && (
              <Button icon="bookmark-outline" label={t('save')} onPress={() => void saveTrack()} />
            )}
          </ButtonRow>
        )
      }
    >
      {hasPath ? (
        <>
          <RouteStats metrics={track} />
          {hasElevations(path) && (hasPass ? <ElevationProfile path={path} /> : <LockedProfile />)}
          <OffTrailNote track={track} offTrailParts={geometry.offTrailParts} />
          <OffTrailList offTrailParts={geometry.offTrailParts} />
          {segments.length > 1 && (
            <Note icon="cut-outline" text={t('gaps', { segmentCount: segments.length })} />
          )}
          {hasPass && <LatestStartNote movingMinutes={movingMinutes} />}
        </>
      ) : (
        <Note icon="location-outline" text={t('waypointsOnly')} />
      )}
      {track.omittedItemCount > 0 && (
        <Note icon="map-outline" text={t('omitted', { itemCount: track.omittedItemCount })} />
      )}
      <WaypointList waypoints={waypoints} />
      {isSaved && <DeleteSavedButton kind="track" id={id} name={name} />}
    </Sheet>
  );
}
