import {
  Accuracy,
  getCurrentPositionAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import type { Position } from '@shared/geo';
import { MINUTE_MS } from '@shared/time';

/** About a hundred metres: enough for a search, and it does not tell which door is the user's. */
function blurred(degrees: number): number {
  return Number(degrees.toFixed(3));
}

/** Where the phone is. Null if the user refuses, or if location is switched off. */
export async function locate(): Promise<Position | null> {
  try {
    if (!(await requestForegroundPermissionsAsync()).granted) return null;
    const { coords } =
      (await getLastKnownPositionAsync({ maxAge: 5 * MINUTE_MS })) ??
      (await getCurrentPositionAsync({ accuracy: Accuracy.Balanced }));
    return { lat: blurred(coords.latitude), lng: blurred(coords.longitude) };
  } catch {
    return null;
  }
}
