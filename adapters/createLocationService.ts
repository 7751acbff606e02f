import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

import type { LocationPermission, LocationUpdateMode } from '@/lib/location/types';
import { UPDATE_POLICIES } from '@/lib/location/updatePolicy';
import type { LocationService } from '@/lib/services/LocationService';

import { toLocationFix } from './toLocationFix';

/** iOS ignores `timeInterval`, so only the lower accuracy class saves power there. */
const NATIVE_OPTIONS: Record<LocationUpdateMode, Location.LocationOptions> = {
  normal: {
    accuracy: Location.Accuracy.Highest,
    // Half the update interval, so that the distance rule can trigger between two timed updates.
    timeInterval: UPDATE_POLICIES.normal.intervalMs / 2,
  },
  power_saving: {
    accuracy: Location.Accuracy.High,
    timeInterval: UPDATE_POLICIES.power_saving.intervalMs,
  },
};

export function createLocationService(): LocationService {
  return {
    async getAccess() {
      const [response, isServiceEnabled] = await Promise.all([
        Location.getForegroundPermissionsAsync(),
        Location.hasServicesEnabledAsync(),
      ]);
      return { permission: toPermission(response), isServiceEnabled };
    },

    async requestPermission() {
      await Location.requestForegroundPermissionsAsync();
    },

    // iOS has no public link to the Location Services switch; the app's own page is the closest.
    openServiceSettings: () =>
      Platform.OS === 'android'
        ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
        : Linking.openSettings(),

    watchPosition(mode, onFix, onError) {
      const options: Location.LocationOptions = {
        ...NATIVE_OPTIONS[mode],
        // Android combines distance and time with AND, so a distance would mute a resting hiker.
        distanceInterval: 0,
        // The dialog asks for network positioning, and declining it would reject the GPS watch.
        mayShowUserSettingsDialog: false,
      };
      const handleLocation = (location: Location.LocationObject): void => {
        // A negative accuracy is how iOS marks the coordinates themselves as invalid.
        if ((location.coords.accuracy ?? 0) >= 0) onFix(toLocationFix(location));
      };
      return toUnsubscribe(Location.watchPositionAsync(options, handleLocation, onError), onError);
    },

    watchHeading: (onHeading) =>
      toUnsubscribe(
        Location.watchHeadingAsync(({ trueHeading }) => {
          // Negative until the device has a position from which to compute the declination.
          if (trueHeading >= 0) onHeading(trueHeading);
        }),
      ),
  };
}

function toPermission(response: Location.LocationPermissionResponse): LocationPermission {
  if (!response.granted) return response.canAskAgain ? 'requestable' : 'denied';
  const isApproximate =
    response.ios?.accuracy === 'reduced' || response.android?.accuracy === 'coarse';
  return isApproximate ? 'approximate' : 'precise';
}

/** Returns a function that ends the watch, also when it is called before the watch has started. */
function toUnsubscribe(
  pendingSubscription: Promise<Location.LocationSubscription>,
  onError?: () => void,
): () => void {
  const subscription = pendingSubscription.catch(() => onError?.());
  return () => void subscription.then((startedSubscription) => startedSubscription?.remove());
}
