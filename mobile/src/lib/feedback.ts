import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import i18next from 'i18next';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import type { Refusal } from '@shared/api/refusal';
import { formatFor } from '@shared/format';
import type { Language } from '@shared/language';
import type { Mood } from '../theme';
import { deviceTimeZone } from './locale';

export function showToast(mood: Mood, text: string): void {
  Toast.show({ type: 'callout', text1: text, props: { mood } });
  AccessibilityInfo.announceForAccessibility(text);
}

export function confirmDone(text: string): void {
  showToast('success', text);
  // Some phones have nothing to vibrate with.
  notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
}

export function showRefusal(refusal: Refusal): void {
  const format = formatFor(i18next.language as Language, deviceTimeZone());
  showToast(refusal.code === 'offline' ? 'warning' : 'danger', refusal.worded(format));
}
