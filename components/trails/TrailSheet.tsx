import { useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FlyoverTrailButton } from '@/components/flyover/FlyoverTrailButton';
import { FollowButton } from '@/components/follow/FollowButton';
import { TrailAccess } from '@/components/gettingThere/TrailAccess';
import { ExportGpxButton } from '@/components/gpx/ExportGpxButton';
import { LatestStartNote } from '@/components/hike/LatestStartNote';
import { useOpenMeasure } from '@/components/measure/useOpenMeasure';
import { useHasPass } from '@/components/pass/useHasPass';
import { SaveTrailButton } from '@/components/saved/SaveTrailButton';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { LinkRow } from '@/components/ui/LinkRow';
import { ListCard } from '@/components/ui/ListCard';
import { Note } from '@/components/ui/Note';
import { Section } from '@/components/ui/Section';
import { Sheet, type SheetHandle } from '@/components/ui/Sheet';
import { getBounds } from '@/lib/geo/getBounds';
import type { CameraTarget } from '@/lib/map/types';
import { isMarkedTrail } from '@/lib/park/isMarkedTrail';

import { ElevationProfile } from './ElevationProfile';
import { LockedProfile } from './LockedProfile';
import { MarkingLabel } from './MarkingLabel';
import { TrailPointList } from './TrailPointList';
import { TrailStats } from './TrailStats';
import { useMovingMinutes } from './useMovingMinutes';
import { useTrail } from './useTrail';

export function TrailSheet({ trailId }: { trailId: string }): ReactElement {
  const { t } = useTranslation('trails');
  const trail = useTrail(trailId);
  const hasPass = useHasPass();
  const openMeasure = useOpenMeasure();
  const sheetRef = useRef<SheetHandle>(null);
  const movingMinutes = useMovingMinutes({ distanceM: trail.lengthM, ascentM: trail.ascentM });
  const overlay = useMemo(() => ({ selectedTrailId: trailId }), [trailId]);
  const cameraTarget = useMemo(
    (): CameraTarget => ({ type: 'bounds', bounds: getBounds(trail.geometry) }),
    [trail.geometry],
  );

  const isMarked = isMarkedTrail(trail);
  const { lat, lon } = trail.geometry[0];
  // Without the pass most of these are locked, so the free list of points goes before them.
  const tools = (
    <ButtonRow>
      <FollowButton name={trail.name} path={trail.geometry} trailId={trailId} />
      <FlyoverTrailButton trailId={trailId} />
      <ExportGpxButton name={trail.name} path={trail.geometry} />
    </ButtonRow>
  );
  return (
    <Sheet
      ref={sheetRef}
      eyebrow={t(`${isMarked ? 'marked' : 'unmarked'}${trail.isLoop ? 'Loop' : 'Linear'}`)}
      title={trail.name}
      subtitle={<MarkingLabel trail={trail} detail={trail.startName} />}
      headerActions={<SaveTrailButton trailId={trailId} />}
      overlay={overlay}
      cameraTarget={cameraTarget}
      actions={
        <ButtonRow>
          <Button
            variant={hasPass ? 'primary' : 'secondary'}
            icon="map-outline"
            label={t('showOnMap')}
            onPress={() => sheetRef.current?.collapse()}
          />
          <Button
            variant="secondary"
            icon="material:ruler"
            label={t('measureFromHere')}
            onPress={() => openMeasure([{ lat, lon, name: trail.startName }])}
          />
        </ButtonRow>
      }
    >
      <TrailStats trail={trail} isLocked={!hasPass} />
      {hasPass ? <ElevationProfile path={trail.geometry} /> : <LockedProfile />}
      {!isMarked && (
        <Note icon="material:sign-direction-remove" tone="warning" text={t('unmarkedNote')} />
      )}
      {trail.wheelchairAccess && (
        <Note
          icon="material:wheelchair-accessibility"
          text={t(`wheelchair.${trail.wheelchairAccess}`)}
        />
      )}
      {hasPass && tools}
      <TrailPointList trail={trail} />
      {hasPass ? <LatestStartNote movingMinutes={movingMinutes} /> : tools}
      <TrailAccess trail={trail} />
      {trail.links.length > 0 && (
        <Section title={t('links')}>
          <ListCard>
            {trail.links.map((link) => (
              <LinkRow key={link.url} link={link} />
            ))}
          </ListCard>
        </Section>
      )}
    </Sheet>
  );
}
