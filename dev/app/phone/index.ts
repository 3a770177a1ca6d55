import type { Services } from '@jalon/mobile/src/services';
import { deviceServices } from '@jalon/mobile/deviceServices';
import Constants from 'expo-constants';
import { API_PORT } from '../../ports';
import { phonePush } from './push';

// The API runs on the computer that serves the bundle.
const [host] = (Constants.expoConfig?.hostUri ?? 'localhost').split(':');

export const phoneServices: Services = {
  ...deviceServices(`http://${host}:${API_PORT}`),
  push: phonePush,
};
