import { MINUTE } from '@cadran/common/time.js';
import * as Location from 'expo-location';

/** Gives `{ lat, lng }`, or null when the member says no or the device can't tell. */
export async function locate() {
  try {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return null;
    const { coords } = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      mayShowUserSettingsDialog: false,
      // Without it a browser gives the last place that it knew, however long ago.
      maximumAge: MINUTE,
    });
    return { lat: coords.latitude, lng: coords.longitude };
  } catch {
    return null;
  }
}
