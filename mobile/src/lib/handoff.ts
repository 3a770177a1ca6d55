import i18next from 'i18next';
import { Linking, Platform } from 'react-native';
import type { Position } from '@shared/geo';
import { showToast } from './feedback';

/** Android offers whichever maps apps are installed. iOS has no such link, and opens Apple's. */
export function openDirections(to: Position | string): void {
  const isAddress = typeof to === 'string';
  const place = isAddress ? encodeURIComponent(to) : `${to.lat},${to.lng}`;
  handOff(
    Platform.OS === 'android'
      ? `geo:${isAddress ? '0,0' : place}?q=${place}`
      : `https://maps.apple.com/?daddr=${place}`,
  );
}

export function dial(phone: string): void {
  // The "(0)" of "+33 (0)4 …" is not dialled.
  handOff(`tel:${phone.replace(/^(\+\d+) ?\(0\)/, '$1').replace(/[^+\d]/g, '')}`);
}

export function writeTo(email: string): void {
  handOff(`mailto:${email}`);
}

export function handOff(url: string): void {
  Linking.openURL(url).catch(() => showToast('warning', i18next.t('common.noApp')));
}
