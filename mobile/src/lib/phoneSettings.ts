import { openSettings } from 'expo-linking';
import i18next from 'i18next';
import { showToast } from './feedback';

/** Opens Jalon's page in the phone's settings, where a refused permission can be given. */
export function openPhoneSettings(): void {
  openSettings().catch(() => showToast('info', i18next.t('common.findSettings')));
}
