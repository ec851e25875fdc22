import { requireNativeModule } from 'expo';
import { Linking } from 'react-native';

import { deviceLocationAdapter } from './device-location';

// expo-location's JavaScript runs for real, over jest-expo's mock of its native module.
const nativeModule = requireNativeModule<Record<string, jest.Mock>>('ExpoLocation');

function mockNativeMethod(name: string) {
  return (nativeModule[name] = jest.fn());
}

function buildPosition(latitude: number, longitude: number) {
  return { coords: { latitude, longitude, accuracy: 65 }, timestamp: 0 };
}

describe('deviceLocationAdapter', () => {
  it.each([
    [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
    [{ status: 'undetermined', granted: false, canAskAgain: true }, 'requestable'],
    [{ status: 'denied', granted: false, canAskAgain: true }, 'requestable'],
    [{ status: 'denied', granted: false, canAskAgain: false }, 'blocked'],
  ])('reads %j as %s', async (response, expected) => {
    mockNativeMethod('getForegroundPermissionsAsync').mockResolvedValue(response);

    expect(await deviceLocationAdapter.getPermission()).toBe(expected);
  });

  it('asks for the foreground permission', async () => {
    mockNativeMethod('requestForegroundPermissionsAsync').mockResolvedValue({ granted: true });

    expect(await deviceLocationAdapter.requestPermission()).toBe('granted');
  });

  it('uses a position from the last two minutes', async () => {
    const getLastKnown = mockNativeMethod('getLastKnownPositionAsync');
    getLastKnown.mockResolvedValue(buildPosition(38.71, -9.14));

    expect(await deviceLocationAdapter.getCoordinate()).toEqual({ lat: 38.71, lng: -9.14 });
    expect(getLastKnown).toHaveBeenCalledWith({ maxAge: 120_000 });
  });

  it('takes a new fix without a recent position', async () => {
    mockNativeMethod('getLastKnownPositionAsync').mockResolvedValue(null);
    mockNativeMethod('getCurrentPositionAsync').mockResolvedValue(buildPosition(41.15, -8.61));

    expect(await deviceLocationAdapter.getCoordinate()).toEqual({ lat: 41.15, lng: -8.61 });
  });

  it('rejects when location services are off', async () => {
    mockNativeMethod('getLastKnownPositionAsync').mockResolvedValue(null);
    mockNativeMethod('getCurrentPositionAsync').mockRejectedValue(new Error('Services disabled'));

    await expect(deviceLocationAdapter.getCoordinate()).rejects.toThrow('Services disabled');
  });

  it("opens the app's page in Settings", async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();

    await deviceLocationAdapter.openSettings();

    expect(openSettings).toHaveBeenCalledTimes(1);
  });
});
