import type { Services } from '@jalon/mobile/src/services';
import { TextInput } from 'react-native';
import { BrowserDatePicker } from './BrowserDatePicker';
import { BrowserMap } from './BrowserMap';
import { BrowserPdfView } from './BrowserPdfView';
import { openBrowserCalendar } from './calendar';
import { keepCoveredScreens } from './coveredScreens';
import { browserFiles } from './files';
import './nativeDriver';
import { browserPush } from './push';
import { browserShareText } from './share';
import { anchorSheets } from './sheets';
import { browserTokenStore } from './tokenStore';
import { browserUnlock, setPretendLock } from './unlock';

anchorSheets();
keepCoveredScreens();

export const browserServices: Services = {
  // Tests run their own server on a free port, and say where.
  apiUrl:
    localStorage.getItem('dev.apiUrl') ??
    `http://${location.hostname}:${process.env.EXPO_PUBLIC_API_PORT}`,
  tokenStore: browserTokenStore,
  unlock: browserUnlock,
  openLockSettings: setPretendLock,
  hideInSwitcher: async () => undefined,
  files: browserFiles,
  openCalendar: openBrowserCalendar,
  shareText: browserShareText,
  push: 'Notification' in window ? browserPush : null,
  PinMap: BrowserMap,
  PdfView: BrowserPdfView,
  DatePicker: BrowserDatePicker,
  SheetInput: TextInput,
};
