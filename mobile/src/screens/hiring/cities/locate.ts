import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import i18next from 'i18next';
import type { Position } from '@shared/geo';
import { labelOf } from '@shared/hiring/cities/city';
import type { Location } from '@shared/hiring/cities/location';
import { cityRoutes } from '@shared/hiring/cities/routes';
import { MINUTE_MS } from '@shared/time';
import { call } from '../../../data/api';

/** About a hundred metres: enough for a search, and it does not tell which door is the user's. */
function blurred(degrees: number): number {
  return Number(degrees.toFixed(3));
}

async function phonePosition(mayAsk: boolean): Promise<Position | null> {
  const permission = mayAsk ? requestForegroundPermissionsAsync : getForegroundPermissionsAsync;
  try {
    if (!(await permission()).granted) return null;
    const { coords } =
      (await getLastKnownPositionAsync({ maxAge: 5 * MINUTE_MS })) ??
      (await getCurrentPositionAsync({ accuracy: Accuracy.Balanced }));
    return { lat: blurred(coords.latitude), lng: blurred(coords.longitude) };
  } catch {
    return null;
  }
}

/** A position serves even if its town cannot be had. */
async function nameOf(query: Position): Promise<string> {
  const { city } = await call(cityRoutes.nearest, { query }).catch(() => ({ city: null }));
  return city ? i18next.t('cities.near', { city: labelOf(city) }) : i18next.t('cities.nearMe');
}

/** Where the phone is. Null if the user refuses, or if location is switched off. */
export async function locate({ mayAsk }: { mayAsk: boolean }): Promise<Location | null> {
  const position = await phonePosition(mayAsk);
  return position && { ...position, area: null, location: await nameOf(position) };
}
