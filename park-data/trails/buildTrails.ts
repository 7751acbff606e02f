import { measurePath } from '@/lib/geo/measurePath';
import type { LocalizedText } from '@/lib/i18n/languages';
import type { StoredTrail } from '@/lib/park/storedTypes';
import type { Marking } from '@/lib/park/types';
import type { CuratedTrail } from '../curation/trailCuration';
import type { NetworkTrail } from '../network/buildNetwork';
import { findTrailPoints, type TrailSurroundings } from './findTrailPoints';
import { mapLanguages } from './mapLanguages';

/** A marking without a published colour takes a neutral slate. */
const COLOUR_BY_MARKING: Record<Marking, string> = {
  blue: '#1F66D0',
  yellow: '#E0A800',
  red: '#D8322B',
  green: '#2E8B46',
  purple: '#8E44AD',
  orange: '#EE7B1A',
  orange_black: '#EE7B1A',
  pine_cone: '#64748B',
  unknown: '#64748B',
  none: '#8A6F4D',
};

interface TrailInputs extends Omit<TrailSurroundings, 'otherTrails'> {
  sourceVersion: string;
}

function getTrailName({ name, start, end = start }: CuratedTrail): LocalizedText {
  return name ?? mapLanguages((language) => `${start[language]} – ${end[language]}`);
}

/** Adds names, colours, metrics and intermediate points to `trails`. */
export function buildTrails(
  trails: readonly NetworkTrail[],
  { pois, lakes, sourceVersion }: TrailInputs,
): StoredTrail[] {
  return trails.map(({ curation, edgeReferences, geometry }) => {
    const { id, marking, start, end, wheelchairAccess, links } = curation;
    const { distanceM, ascentM, descentM } = measurePath(geometry);
    const otherTrails = trails
      .filter((other) => other.curation !== curation)
      .map((other) => ({
        name: getTrailName(other.curation),
        geometry: other.geometry,
        marking: other.curation.marking,
      }));
    return {
      id,
      name: getTrailName(curation),
      colour: COLOUR_BY_MARKING[marking],
      marking,
      isLoop: end === undefined,
      startName: start,
      wheelchairAccess,
      links,
      lengthM: distanceM,
      ascentM,
      descentM,
      sourceVersion,
      edgeReferences,
      points: findTrailPoints(
        { geometry, startName: start, endName: end ?? start },
        { pois, lakes, otherTrails },
      ),
    };
  });
}
