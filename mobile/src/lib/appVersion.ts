import { nativeApplicationVersion } from 'expo-application';
import Constants from 'expo-constants';

export const APP_VERSION = nativeApplicationVersion ?? Constants.expoConfig?.version ?? '';
