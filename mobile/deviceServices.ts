import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { DeviceDatePicker } from './src/components/DeviceDatePicker';
import type { Services } from './src/services';
import { openDeviceCalendar } from './src/services/calendar';
import { deviceFiles } from './src/services/files';
import { GooglePinMap, hasMapKey } from './src/services/map';
import { DevicePdfView } from './src/services/pdfView';
import { shareText } from './src/services/share';
import { hideInSwitcher } from './src/services/switcher';
import { deviceTokenStore } from './src/services/tokenStore';
import { deviceUnlock, openLockSettings } from './src/services/unlock';

export function deviceServices(apiUrl: string): Services {
  return {
    apiUrl,
    tokenStore: deviceTokenStore,
    unlock: deviceUnlock,
    openLockSettings,
    hideInSwitcher,
    files: deviceFiles,
    openCalendar: openDeviceCalendar,
    shareText,
    push: null,
    PdfView: DevicePdfView,
    DatePicker: DeviceDatePicker,
    // Getters, so that these two large libraries do not run at the start.
    get PinMap() {
      return hasMapKey() ? GooglePinMap : null;
    },
    get SheetInput() {
      return BottomSheetTextInput;
    },
  };
}
