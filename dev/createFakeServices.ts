import type { Services } from '@/lib/services/Services';

import { createFakeAppState } from './appState.fake';
import { createFakeBattery } from './battery.fake';
import { createFakeBilling } from './billing.fake';
import { createFakeDocuments } from './documents.fake';
import { createFakeLinks } from './links.fake';
import { createFakeLocation } from './location.fake';
import { createFakeMail } from './mail.fake';
import { createFakeMapAssets } from './mapAssets.fake';
import { createFakeMapView } from './mapView.fake';
import { createFakeNetwork } from './network.fake';
import { createFakeNotifications } from './notifications.fake';
import { createFakeOfflinePacks } from './offlinePacks.fake';
import { createFakeStorage } from './storage.fake';
import { createFakeTextShare } from './textShare.fake';
import { createFakeTiles } from './tiles.fake';

export interface FakeServices extends Services {
  appState: ReturnType<typeof createFakeAppState>;
  battery: ReturnType<typeof createFakeBattery>;
  billing: ReturnType<typeof createFakeBilling>;
  documents: ReturnType<typeof createFakeDocuments>;
  links: ReturnType<typeof createFakeLinks>;
  location: ReturnType<typeof createFakeLocation>;
  mail: ReturnType<typeof createFakeMail>;
  /** The test controls of `MapView`. */
  map: ReturnType<typeof createFakeMapView>;
  network: ReturnType<typeof createFakeNetwork>;
  notifications: ReturnType<typeof createFakeNotifications>;
  offlinePacks: ReturnType<typeof createFakeOfflinePacks>;
  storage: ReturnType<typeof createFakeStorage>;
  textShare: ReturnType<typeof createFakeTextShare>;
  tiles: ReturnType<typeof createFakeTiles>;
}

export function createFakeServices(): FakeServices {
  const map = createFakeMapView();
  return {
    appState: createFakeAppState(),
    battery: createFakeBattery(),
    billing: createFakeBilling(),
    documents: createFakeDocuments(),
    links: createFakeLinks(),
    location: createFakeLocation(),
    mail: createFakeMail(),
    map,
    mapAssets: createFakeMapAssets(),
    MapView: map.MapView,
    network: createFakeNetwork(),
    notifications: createFakeNotifications(),
    offlinePacks: createFakeOfflinePacks(),
    storage: createFakeStorage(),
    // Neither a browser nor a test has system surfaces to theme.
    systemAppearance: { setAppearance: () => {} },
    textShare: createFakeTextShare(),
    tiles: createFakeTiles(),
  };
}
