import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

const FULL_BLUR = 1;

/**
 * The system takes its picture before the app has time to draw anything else. Android blanks it
 * only by refusing screenshots too. iOS blurs it, and screenshots stay possible.
 */
export function hideInSwitcher(hidden: boolean): Promise<void> {
  if (Platform.OS === 'android')
    return hidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
  return hidden ? enableAppSwitcherProtectionAsync(FULL_BLUR) : disableAppSwitcherProtectionAsync();
}
