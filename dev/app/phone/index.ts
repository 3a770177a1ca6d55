import type { Services } from '@jalon/mobile/src/services';
import { deviceServices } from '@jalon/mobile/deviceServices';
import Constants from 'expo-constants';
import { phonePush } from './push';

// The API runs on the computer that serves the bundle.
const [host] = (Constants.expoConfig?.hostUri ?? 'localhost').split(':');

export const phoneServices: Services = {
  ...deviceServices(`http://${host}:${process.env.EXPO_PUBLIC_API_PORT}`),
  push: phonePush,
};
