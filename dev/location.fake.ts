import { createStore, type StoreApi } from 'zustand/vanilla';

import { getBearingDeg } from '@/lib/geo/getBearingDeg';
import { getCoordinateAtDistance, getCumulativeDistancesM } from '@/lib/geo/linearReferencing';
import type { Coordinate, LatLon } from '@/lib/geo/types';
import type { LocationFix, LocationPermission, LocationUpdateMode } from '@/lib/location/types';
import type { LocationService } from '@/lib/services/LocationService';

/** iOS delivers a fix about once a second. */
const FIX_INTERVAL_MS = 1000;
const APPROXIMATE_ACCURACY_M = 2000;

export interface FakeLocationControls {
  permission: LocationPermission;
  /** What the hiker chooses in the system's permission dialog. */
  permissionResponse: LocationPermission;
  isServiceEnabled: boolean;
  /** Where the hiker is. `ele` becomes the altitude. Null means that there is no signal. */
  position: (LatLon & { ele?: number }) | null;
  accuracyM: number;
  headingDeg: number | null;
  /** Makes new position watches fail. */
  isFailing: boolean;
  /** The mode of the running position watch, or null while the GPS is off. */
  watchMode: LocationUpdateMode | null;
  permissionRequestCount: number;
  serviceSettingsOpenCount: number;
}

export interface FakeLocation extends LocationService {
  /** A change of `position` is delivered at once, and then repeated every second. */
  controls: StoreApi<FakeLocationControls>;
  /** Puts the hiker `distanceM` along `path`, facing forward. */
  moveAlongPath(path: readonly Coordinate[], distanceM: number): void;
}

export function createFakeLocation(): FakeLocation {
  const controls = createStore<FakeLocationControls>(() => ({
    permission: 'requestable',
    permissionResponse: 'precise',
    isServiceEnabled: true,
    position: null,
    accuracyM: 8,
    headingDeg: null,
    isFailing: false,
    watchMode: null,
    permissionRequestCount: 0,
    serviceSettingsOpenCount: 0,
  }));

  return {
    controls,

    moveAlongPath(path, distanceM) {
      const distancesM = getCumulativeDistancesM(path);
      const getPoint = (offsetM: number): Coordinate =>
        getCoordinateAtDistance(path, distancesM, distanceM + offsetM);
      controls.setState({
        position: getPoint(0),
        headingDeg: getBearingDeg(getPoint(-10), getPoint(10)),
      });
    },

    async getAccess() {
      const { permission, isServiceEnabled } = controls.getState();
      return { permission, isServiceEnabled };
    },

    async requestPermission() {
      controls.setState(({ permission, permissionResponse, permissionRequestCount }) => ({
        permission: permission === 'requestable' ? permissionResponse : permission,
        permissionRequestCount: permissionRequestCount + 1,
      }));
    },

    async openServiceSettings() {
      controls.setState((state) => ({
        serviceSettingsOpenCount: state.serviceSettingsOpenCount + 1,
      }));
    },

    watchPosition(mode, onFix, onError) {
      if (controls.getState().isFailing) {
        void Promise.resolve().then(onError);
        return () => {};
      }
      const deliverFix = (): void => {
        const fix = createFix(controls.getState());
        if (fix) onFix(fix);
      };
      controls.setState({ watchMode: mode });
      deliverFix();
      const timer = setInterval(deliverFix, FIX_INTERVAL_MS);
      const unsubscribe = controls.subscribe((state, previousState) => {
        if (state.position !== previousState.position) deliverFix();
      });
      return () => {
        clearInterval(timer);
        unsubscribe();
        controls.setState({ watchMode: null });
      };
    },

    watchHeading(onHeading) {
      const deliverHeading = ({ headingDeg }: FakeLocationControls): void => {
        if (headingDeg !== null) onHeading(headingDeg);
      };
      deliverHeading(controls.getState());
      return controls.subscribe(deliverHeading);
    },
  };
}

function createFix(state: FakeLocationControls): LocationFix | null {
  const { position, permission } = state;
  const isApproximate = permission === 'approximate';
  if (!position || !state.isServiceEnabled) return null;
  if (permission !== 'precise' && !isApproximate) return null;
  return {
    lat: position.lat,
    lon: position.lon,
    accuracyM: isApproximate ? APPROXIMATE_ACCURACY_M : state.accuracyM,
    altitudeM: isApproximate ? null : (position.ele ?? null),
    courseDeg: null,
    timestampMs: Date.now(),
  };
}
