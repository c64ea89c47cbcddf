import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';
import { location } from '../../src/services/device/location';
import { maps } from '../../src/services/device/maps';

jest.mock('expo-location', () => ({
  Accuracy: { Low: 2 },
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const LOT = { lat: 41.88, lng: -87.67, name: 'Lot C (West) & Garage #2' };

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', 'directions', 'https://maps.apple.com/?daddr=41.88,-87.67'],
  ['ios', 'findParking', 'https://maps.apple.com/?q=parking&sll=41.88,-87.67&z=15'],
  ['android', 'directions', 'geo:0,0?q=41.88,-87.67(Lot%20C%20West%20%26%20Garage%20%232)'],
  ['android', 'findParking', 'geo:41.88,-87.67?q=parking'],
])('on %s, %s opens the maps app and rejects when there is none', async (os, action, url) => {
  jest.replaceProperty(Platform, 'OS', os);
  const openURL = jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No app.'));
  await expect(maps[action](LOT)).rejects.toThrow('No app.');
  expect(openURL).toHaveBeenLastCalledWith(url);
});

describe('location', () => {
  const fix = (latitude) => ({ coords: { latitude, longitude: -87 } });
  const switchedOff = () => Promise.reject(new Error('Location is off.'));

  test.each([
    ['takes a recent fix', true, fix(41), switchedOff, { lat: 41, lng: -87 }],
    ['or else a new one', true, null, async () => fix(42), { lat: 42, lng: -87 }],
    ['is absent when refused', false, fix(41), switchedOff, undefined],
    ['is absent when switched off', true, null, switchedOff, undefined],
  ])('%s', async (name, granted, recent, current, expected) => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted });
    Location.getLastKnownPositionAsync.mockResolvedValue(recent);
    Location.getCurrentPositionAsync.mockImplementation(current);
    expect(await location.approximate()).toEqual(expected);
  });
});
