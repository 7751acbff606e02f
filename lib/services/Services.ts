import type { AppStateMonitor } from './AppStateMonitor';
import type { BatteryService } from './BatteryService';
import type { Billing } from './Billing';
import type { DocumentService } from './DocumentService';
import type { KeyValueStorage } from './KeyValueStorage';
import type { LinkOpener } from './LinkOpener';
import type { LocationService } from './LocationService';
import type { MailComposer } from './MailComposer';
import type { MapAssets } from './MapAssets';
import type { MapViewComponent } from './MapView';
import type { NetworkMonitor } from './NetworkMonitor';
import type { NotificationService } from './NotificationService';
import type { OfflinePacks } from './OfflinePacks';
import type { SystemAppearance } from './SystemAppearance';
import type { TextShare } from './TextShare';
import type { TileService } from './TileService';

/** Everything that an entry hands to the app. */
export interface Services {
  appState: AppStateMonitor;
  battery: BatteryService;
  billing: Billing;
  documents: DocumentService;
  links: LinkOpener;
  location: LocationService;
  mail: MailComposer;
  mapAssets: MapAssets;
  MapView: MapViewComponent;
  network: NetworkMonitor;
  notifications: NotificationService;
  offlinePacks: OfflinePacks;
  storage: KeyValueStorage;
  systemAppearance: SystemAppearance;
  textShare: TextShare;
  tiles: TileService;
}
