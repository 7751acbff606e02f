import type { LocalizedText } from '@/lib/i18n/languages';
import { getMapMarkerUrl } from '@/lib/links/getMapMarkerUrl';
import { PARK_PAGE_URLS } from '@/lib/links/parkPageUrls';
import type { LocalizedLink } from '@/lib/park/localizedTypes';
import { InputError } from '../sources/InputError';
import type { CuratedLink } from './curatedPoiSchema';
import type { LocatedPoi } from './locatePois';

const LINK_LABELS: Record<CuratedLink['type'] | 'timetable' | 'map', LocalizedText> = {
  site: { en: 'About this place', fi: 'Tietoa paikasta', sv: 'Om platsen' },
  booking: { en: 'Details and booking', fi: 'Tiedot ja varaus', sv: 'Information och bokning' },
  lake: { en: 'About the lake', fi: 'Tietoa järvestä', sv: 'Om sjön' },
  trail: { en: 'About the trail', fi: 'Tietoa reitistä', sv: 'Om leden' },
  area: { en: 'About the area', fi: 'Tietoa alueesta', sv: 'Om området' },
  park: { en: 'Nuuksio National Park', fi: 'Nuuksion kansallispuisto', sv: 'Noux nationalpark' },
  timetable: { en: 'Departures', fi: 'Lähtöajat', sv: 'Avgångar' },
  map: { en: 'See on OpenStreetMap', fi: 'Näytä OpenStreetMapissa', sv: 'Visa på OpenStreetMap' },
};

/**
 * Returns a stop's timetable page, the curated links, and a map link, in that order.
 * Throws an `InputError` if a curated URL is not in `sourceUrls`.
 */
export function buildPoiLinks(poi: LocatedPoi, sourceUrls: ReadonlySet<unknown>): LocalizedLink[] {
  const links = poi.links.map((link): LocalizedLink => {
    if (link.type === 'park') return { label: LINK_LABELS.park, url: PARK_PAGE_URLS };
    if (!sourceUrls.has(link.url)) {
      throw new InputError(poi.filePath, `${poi.id}: url ${link.url} occurs in no source`);
    }
    return { label: LINK_LABELS[link.type], url: link.url };
  });
  if (poi.transitStop) {
    const url = `https://reittiopas.hsl.fi/pysakit/HSL%3A${poi.transitStop.stopId}`;
    links.unshift({ label: LINK_LABELS.timetable, url });
  }
  return [...links, { label: LINK_LABELS.map, url: getMapMarkerUrl(poi) }];
}
