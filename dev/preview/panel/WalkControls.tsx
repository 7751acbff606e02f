import { useEffect, useState, type ReactElement } from 'react';

import type { FakeLocation } from '@/dev/location.fake';
import { findOffTrailPosition, HELSINKI_CENTRE } from '@/dev/testing/hikeFixtures';
import { getCoordinateAtDistance, getCumulativeDistancesM } from '@/lib/geo/linearReferencing';
import { loadParkData } from '@/lib/park/loadParkData';

import { Select } from './Select';

const PLACEMENTS = ['on the trail', 'off trail', 'far away', 'no signal'] as const;
const SPEED_FACTORS = [0, 1, 10, 40];
/** 4.5 km/h, the normal pace. */
const WALKING_SPEED_MPS = 1.25;

/** Walks the simulated hiker along a trail, or puts them somewhere else. */
export function WalkControls({ location }: { location: FakeLocation }): ReactElement {
  const { trails } = loadParkData();
  const [trail, setTrail] = useState(trails[0]);
  const [distanceM, setDistanceM] = useState(0);
  const [speedFactor, setSpeedFactor] = useState(0);
  const [placement, setPlacement] = useState<(typeof PLACEMENTS)[number]>('on the trail');

  useEffect(() => {
    if (speedFactor === 0 || placement !== 'on the trail') return undefined;
    const stepM = WALKING_SPEED_MPS * speedFactor;
    const timer = setInterval(
      () => setDistanceM((previousM) => Math.min(previousM + stepM, trail.lengthM)),
      1000,
    );
    return () => clearInterval(timer);
  }, [placement, speedFactor, trail]);

  useEffect(() => {
    const { geometry } = trail;
    if (placement === 'on the trail') {
      location.moveAlongPath(geometry, distanceM);
    } else if (placement === 'off trail') {
      const trailPoint = getCoordinateAtDistance(
        geometry,
        getCumulativeDistancesM(geometry),
        distanceM,
      );
      location.controls.setState({ position: findOffTrailPosition(trailPoint) });
    } else {
      location.controls.setState({ position: placement === 'far away' ? HELSINKI_CENTRE : null });
    }
  }, [distanceM, location, placement, trail]);

  function selectTrail(trailId: string): void {
    setTrail(trails.find(({ id }) => id === trailId) ?? trail);
    setDistanceM(0);
  }

  return (
    <>
      <Select
        label="Hiker"
        value={placement}
        options={PLACEMENTS}
        onChange={(value) => setPlacement(value)}
      />
      <Select
        label="Trail"
        value={trail.id}
        options={trails.map(({ id }) => id)}
        onChange={selectTrail}
      />
      <label>
        {`At ${Math.round(distanceM)} m`}
        <input
          type="range"
          max={Math.ceil(trail.lengthM)}
          value={distanceM}
          onChange={(event) => setDistanceM(Number(event.target.value))}
        />
      </label>
      <Select
        label="Walking speed (×)"
        value={speedFactor}
        options={SPEED_FACTORS}
        onChange={(value) => setSpeedFactor(value)}
      />
    </>
  );
}
