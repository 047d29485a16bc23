import { MINUTE } from '@cadran/common/time.js';
import * as Location from 'expo-location';

// What `Accuracy.Balanced` stands for.
const WITHIN_METRES = 100;

// Android answers every request by pressing someone who allowed a rough location to allow a precise one.
const isAllowed = async () =>
  (await Location.getForegroundPermissionsAsync()).granted ||
  (await Location.requestForegroundPermissionsAsync()).granted;

// A new fix can take longer than a punch waits.
const position = async () =>
  (await Location.getLastKnownPositionAsync({ maxAge: MINUTE, requiredAccuracy: WITHIN_METRES })) ??
  Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.Balanced,
    mayShowUserSettingsDialog: false,
    // Without it a browser gives the last place that it knew, however long ago.
    maximumAge: MINUTE,
  });

/** Gives `{ lat, lng }`, or null when the member says no or the device can't tell. */
export async function locate() {
  try {
    if (!(await isAllowed())) return null;
    const { coords } = await position();
    return { lat: coords.latitude, lng: coords.longitude };
  } catch {
    return null;
  }
}
