import * as Location from 'expo-location';

import { nativeLocation, POSITION_TIMEOUT_MS } from './location';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const { DENIED, GRANTED, UNDETERMINED } = Location.PermissionStatus;
const mockedLocation = jest.mocked(Location);

function buildPermission(status: Location.PermissionStatus): Location.LocationPermissionResponse {
  return { status, granted: status === GRANTED, canAskAgain: true, expires: 'never' };
}

beforeEach(() => {
  mockedLocation.hasServicesEnabledAsync.mockResolvedValue(true);
  mockedLocation.getForegroundPermissionsAsync.mockResolvedValue(buildPermission(UNDETERMINED));
  mockedLocation.requestForegroundPermissionsAsync.mockResolvedValue(buildPermission(GRANTED));
  mockedLocation.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 18.54, longitude: -72.34 },
  } as Location.LocationObject);
});

afterEach(() => jest.useRealTimers());

test('the first read returns the position once the user grants permission', async () => {
  expect(await nativeLocation.readPosition()).toEqual({
    status: 'located',
    position: { lat: 18.54, lng: -72.34 },
  });
});

test('a denied request reads no position', async () => {
  mockedLocation.requestForegroundPermissionsAsync.mockResolvedValue(buildPermission(DENIED));

  expect(await nativeLocation.readPosition()).toEqual({ status: 'denied' });
  expect(mockedLocation.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('a user who denied permission is not asked again', async () => {
  mockedLocation.requestForegroundPermissionsAsync.mockResolvedValue(buildPermission(DENIED));
  await nativeLocation.readPosition();
  mockedLocation.getForegroundPermissionsAsync.mockResolvedValue(buildPermission(DENIED));

  await nativeLocation.readPosition();

  expect(mockedLocation.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('a user whose one-time grant expired is asked again', async () => {
  await nativeLocation.readPosition();
  mockedLocation.getForegroundPermissionsAsync.mockResolvedValue(buildPermission(DENIED));

  await nativeLocation.readPosition();

  expect(mockedLocation.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(2);
});

test('location services that are off are reported as disabled', async () => {
  mockedLocation.hasServicesEnabledAsync.mockResolvedValue(false);

  expect(await nativeLocation.readPosition()).toEqual({ status: 'disabled' });
});

test('a read without a fix ends at the timeout', async () => {
  jest.useFakeTimers();
  mockedLocation.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));

  const result = nativeLocation.readPosition();
  await jest.advanceTimersByTimeAsync(POSITION_TIMEOUT_MS);

  expect(await result).toEqual({ status: 'unavailable' });
});
