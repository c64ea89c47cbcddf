import { MINUTE } from '@firstfans/contract';
import * as Location from 'expo-location';

const RECENT = { maxAge: 30 * MINUTE };

const approximate = async () => {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (!granted) return undefined;
  const { coords } =
    (await Location.getLastKnownPositionAsync(RECENT)) ??
    (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low }));
  return { lat: coords.latitude, lng: coords.longitude };
};

// With location switched off for the whole device the library rejects, which is a refusal too.
export const location = { approximate: () => approximate().catch(() => undefined) };
