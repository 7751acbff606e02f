import type { Billing } from '@/lib/services/Billing';
import type { Services } from '@/lib/services/Services';

import { createAppStateMonitor } from './createAppStateMonitor';
import { createAsyncStorage } from './createAsyncStorage';
import { createBatteryService } from './createBatteryService';
import { createDocumentService } from './createDocumentService';
import { createLinkOpener } from './createLinkOpener';
import { createLocationService } from './createLocationService';
import { createMailComposer } from './createMailComposer';
import { createMapAssets } from './createMapAssets';
import { createNetworkMonitor } from './createNetworkMonitor';
import { createNotificationService } from './createNotificationService';
import { createOfflinePacks } from './createOfflinePacks';
import { createSystemAppearance } from './createSystemAppearance';
import { createTextShare } from './createTextShare';
import { createTileService } from './createTileService';
import { MapLibreMapView } from './MapLibreMapView';

/** Returns the phone's adapters. `billing` is a parameter because a development build has no store. */
export function createDeviceServices(billing: Billing): Services {
  return {
    appState: createAppStateMonitor(),
    battery: createBatteryService(),
    billing,
    documents: createDocumentService(),
    links: createLinkOpener(),
    location: createLocationService(),
    mail: createMailComposer(),
    mapAssets: createMapAssets(),
    MapView: MapLibreMapView,
    network: createNetworkMonitor(),
    notifications: createNotificationService(),
    offlinePacks: createOfflinePacks(),
    storage: createAsyncStorage(),
    systemAppearance: createSystemAppearance(),
    textShare: createTextShare(),
    tiles: createTileService(),
  };
}
