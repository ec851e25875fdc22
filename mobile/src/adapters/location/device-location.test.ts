import * as Location from 'expo-location';
import { Linking } from 'react-native';

import { deviceLocationAdapter } from './device-location';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const { DENIED, GRANTED, UNDETERMINED } = Location.PermissionStatus;

function buildPermission(
  status: Location.PermissionStatus,
  canAskAgain = true,
): Location.PermissionResponse {
  return { status, granted: status === GRANTED, canAskAgain, expires: 'never' };
}

function buildPosition(latitude: number, longitude: number): Location.LocationObject {
  const unknownValues = { altitude: null, altitudeAccuracy: null, heading: null, speed: null };
  return { coords: { latitude, longitude, accuracy: 65, ...unknownValues }, timestamp: 0 };
}

describe('deviceLocationAdapter', () => {
  it.each([
    [buildPermission(GRANTED), 'granted'],
    [buildPermission(UNDETERMINED), 'requestable'],
    [buildPermission(DENIED), 'requestable'],
    [buildPermission(DENIED, false), 'blocked'],
  ])('reads %j as %s', async (response, expected) => {
    jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(response);

    expect(await deviceLocationAdapter.getPermission()).toBe(expected);
  });

  it('asks for the foreground permission', async () => {
    jest
      .mocked(Location.requestForegroundPermissionsAsync)
      .mockResolvedValue(buildPermission(GRANTED));

    expect(await deviceLocationAdapter.requestPermission()).toBe('granted');
  });

  it('uses a position from the last two minutes', async () => {
    const getLastKnown = jest.mocked(Location.getLastKnownPositionAsync);
    getLastKnown.mockResolvedValue(buildPosition(38.71, -9.14));

    expect(await deviceLocationAdapter.getCoordinate()).toEqual({ lat: 38.71, lng: -9.14 });
    expect(getLastKnown).toHaveBeenCalledWith({ maxAge: 120_000 });
  });

  it('takes a new fix without a recent position', async () => {
    jest.mocked(Location.getLastKnownPositionAsync).mockResolvedValue(null);
    jest.mocked(Location.getCurrentPositionAsync).mockResolvedValue(buildPosition(41.15, -8.61));

    expect(await deviceLocationAdapter.getCoordinate()).toEqual({ lat: 41.15, lng: -8.61 });
  });

  it('rejects when location services are off', async () => {
    jest.mocked(Location.getLastKnownPositionAsync).mockResolvedValue(null);
    jest.mocked(Location.getCurrentPositionAsync).mockRejectedValue(new Error('Services disabled'));

    await expect(deviceLocationAdapter.getCoordinate()).rejects.toThrow('Services disabled');
  });

  it("opens the app's page in Settings", async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();

    await deviceLocationAdapter.openSettings();

    expect(openSettings).toHaveBeenCalledTimes(1);
  });
});
