import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from './App';
import { deviceServices } from './deviceServices';

const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
if (typeof apiUrl !== 'string') throw new Error('This app was built without API_URL.');

// The splash screen stays until the app has read what the phone has stored.
void preventAutoHideAsync();

const services = deviceServices(apiUrl);
registerRootComponent(() => createElement(App, { services }));
