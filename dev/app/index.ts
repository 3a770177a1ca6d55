import { App } from '@jalon/mobile/App';
import type { Services } from '@jalon/mobile/src/services';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

/* eslint-disable @typescript-eslint/no-require-imports -- Each side's libraries throw on import on the other. */
const services: Services =
  Platform.OS === 'web' ? require('./browser').browserServices : require('./phone').phoneServices;

registerRootComponent(() => createElement(App, { services }));
