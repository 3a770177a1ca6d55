import type { Services } from '@jalon/mobile/src/services';
import { TextInput } from 'react-native';
import { API_PORT } from '../../ports';
import { BrowserDatePicker } from './BrowserDatePicker';
import { BrowserMap } from './BrowserMap';
import { browserFiles } from './files';
import { browserTokenStore } from './tokenStore';
import { browserUnlock } from './unlock';

export const browserServices: Services = {
  // Tests run their own server on a free port, and say where.
  apiUrl: localStorage.getItem('dev.apiUrl') ?? `http://${location.hostname}:${API_PORT}`,
  tokenStore: browserTokenStore,
  unlock: browserUnlock,
  files: browserFiles,
  push: null,
  PinMap: BrowserMap,
  DatePicker: BrowserDatePicker,
  SheetInput: TextInput,
};
