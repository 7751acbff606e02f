import type { Facility, Marking, Poi, PoiCategory, Trail } from '@/lib/park/types';

// Each entry holds English, Finnish and Swedish words, so a query works in any app language.
// A plural covers its singular through prefix matching.

const WHEELCHAIR_KEYWORDS = 'accessible wheelchair esteetön pyörätuoli tillgänglig rullstol';
const LESSER_KNOWN_KEYWORDS = 'lesser-known hidden vähän tunnettu mindre känd';

const CATEGORY_KEYWORDS: Record<PoiCategory, string> = {
  view: 'views viewpoints näköalapaikka näköalat maisema utsiktsplatser',
  lake: 'lakes ponds järvi järvet lampi lammet sjöar',
  hut: 'huts cabins tupa tuvat stuga stugor',
  campfire:
    'campfires fireplace ring tulipaikka tulipaikat tulentekopaikka nuotiopaikka eldplatser eldstad lägereld',
  parking: 'parking car pysäköintialue parkkipaikka parkering',
  nature_centre: 'nature centre center luontokeskus naturcentrum',
  transit: 'buses stops transit bussi pysäkki pysäkit bussipysäkki busshållplatser hållplatser',
  other: '',
};

const FACILITY_KEYWORDS: Record<Facility, string> = {
  campfire: CATEGORY_KEYWORDS.campfire,
  cooking_shelter: 'cooking shelters keittokatos kokskjul',
  lean_to: 'lean-to shelters laavu vindskydd',
  tent_site: 'tents camping campsite site telttapaikka telttailu tältplatser',
  toilet: 'toilets restroom wc käymälä vessa toaletter',
  accessible_toilet: WHEELCHAIR_KEYWORDS,
  woodshed: 'firewood woodshed polttopuut puuvaja vedbod',
  drinking_water: 'drinking water juomavesi vesi dricksvatten vatten',
  sauna: 'sauna bastu',
  cafe: 'café coffee kahvila kafé',
  dock: 'dock laituri brygga',
  beach: 'beach swimming uimaranta uimapaikka badplats',
  picnic_table: 'picnic table pöytä taukopöytä rastbord',
  information_board: 'information board opastaulu informationstavla',
};

const MARKING_KEYWORDS: Record<Marking, string> = {
  blue: 'blue sininen blå',
  yellow: 'yellow keltainen gul',
  red: 'red punainen röd',
  green: 'green vihreä grön',
  purple: 'purple violetti lila',
  orange: 'orange oranssi',
  orange_black: 'orange oranssi',
  pine_cone: 'cone käpy kotte',
  unknown: '',
  none: 'unmarked merkitsemätön omarkerad omärkt',
};

const TRAIL_KEYWORDS = 'trails reitti reitit polku leder stig';
const LOOP_KEYWORDS = 'loops kierros rengasreitti slinga rundslinga rundtur';

export function getPoiKeywordGroups({ category, facilities, hidden, transitStop }: Poi): string[] {
  return [
    CATEGORY_KEYWORDS[category],
    ...facilities.map((facility) => FACILITY_KEYWORDS[facility]),
    ...(transitStop?.lines ?? []),
    hidden ? LESSER_KNOWN_KEYWORDS : '',
  ];
}

export function getTrailKeywordGroups({ marking, isLoop, wheelchairAccess }: Trail): string[] {
  return [
    TRAIL_KEYWORDS,
    MARKING_KEYWORDS[marking],
    isLoop ? LOOP_KEYWORDS : '',
    wheelchairAccess ? WHEELCHAIR_KEYWORDS : '',
  ];
}
