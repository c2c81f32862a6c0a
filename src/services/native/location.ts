import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Location from 'expo-location';

import type { LocationResult, LocationService } from '../location';

export const POSITION_TIMEOUT_MS = 15_000;
const DENIAL_STORAGE_KEY = 'locationPermissionDenied';

async function requestPermission(): Promise<boolean> {
  const { granted, canAskAgain, status } = await Location.getForegroundPermissionsAsync();
  if (granted || !canAskAgain) return granted;

  // Android reports an expired one-time grant as denied too, and that case must ask again.
  const wasDeniedByUser = (await AsyncStorage.getItem(DENIAL_STORAGE_KEY)) === 'true';
  if (status === Location.PermissionStatus.DENIED && wasDeniedByUser) return false;

  const response = await Location.requestForegroundPermissionsAsync();
  await AsyncStorage.setItem(DENIAL_STORAGE_KEY, String(!response.granted));
  return response.granted;
}

/** `getCurrentPositionAsync` has no timeout option, and indoors it can wait indefinitely. */
function getPositionWithTimeout(): Promise<Location.LocationObject> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`no position within ${POSITION_TIMEOUT_MS} ms`)),
      POSITION_TIMEOUT_MS,
    );
    void Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

async function readPosition(): Promise<LocationResult> {
  try {
    // Checked first, because iOS reports the permission as denied while the services are off.
    if (!(await Location.hasServicesEnabledAsync())) return { status: 'disabled' };
    if (!(await requestPermission())) return { status: 'denied' };
    const { coords } = await getPositionWithTimeout();
    return { status: 'located', position: { lat: coords.latitude, lng: coords.longitude } };
  } catch {
    return { status: 'unavailable' };
  }
}

export const nativeLocation: LocationService = { readPosition };
