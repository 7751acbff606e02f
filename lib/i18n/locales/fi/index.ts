import battery from './battery.json';
import common from './common.json';
import daylight from './daylight.json';
import explore from './explore.json';
import flyover from './flyover.json';
import follow from './follow.json';
import gettingThere from './gettingThere.json';
import gpx from './gpx.json';
import hike from './hike.json';
import layers from './layers.json';
import legend from './legend.json';
import location from './location.json';
import loops from './loops.json';
import map from './map.json';
import measure from './measure.json';
import offline from './offline.json';
import pass from './pass.json';
import pois from './pois.json';
import saved from './saved.json';
import search from './search.json';
import settings from './settings.json';
import sharing from './sharing.json';
import trails from './trails.json';

export const fi = {
  battery,
  common,
  daylight,
  explore,
  flyover,
  follow,
  gettingThere,
  gpx,
  hike,
  layers,
  legend,
  location,
  loops,
  map,
  measure,
  offline,
  pass,
  pois,
  saved,
  search,
  settings,
  sharing,
  trails,
};
