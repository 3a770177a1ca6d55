import { randomUUID } from 'node:crypto';
import { AppState, Linking, NativeModules, Platform, UIManager } from 'react-native';

// What Swift and Kotlin would answer. Each library's own JavaScript runs above it, and jest-expo
// stands in for the modules that are not named here.

export const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
export const GRANTED = { status: 'granted', granted: true };
export const DENIED = { status: 'denied', granted: false };

export const keychain = new Map<string, string>();

export const createEvent = jest.fn(async () => ({}));

export const switcher = { hidden: false };
const hide = (hidden) => async () => void (switcher.hidden = hidden);

export const native = {
  CalendarNext: {
    ExpoCalendar: class {
      allowsModifications = true;
      isVisible = true;
      createEvent(event) {
        return createEvent(event);
      }
    },
    ExpoCalendarAttendee: class {},
    ExpoCalendarEvent: class {},
    ExpoCalendarReminder: class {},
    requestCalendarPermissions: jest.fn(async () => GRANTED),
    getDefaultCalendarSync: () => new native.CalendarNext.ExpoCalendar(),
    getCalendars: async () => [new native.CalendarNext.ExpoCalendar()],
  },
  ExponentConstants: { manifest: {}, executionEnvironment: 'bare' },
  ExpoApplication: {
    applicationId: 'fr.jalon.app',
    nativeApplicationVersion: '1.0.0',
    nativeBuildVersion: '7',
  },
  ExpoAsset: { downloadAsync: jest.fn(async () => 'file:///mock/cache/asset') },
  ExpoCamera: {
    requestCameraPermissionsAsync: jest.fn(),
    ViewPrototypes: { ExpoCamera: { takePicture: jest.fn() } },
  },
  ExpoClipboard: { setStringAsync: jest.fn(async () => true) },
  ExpoCrypto: { randomUUID },
  ExpoDocumentPicker: { getDocumentAsync: jest.fn() },
  ExpoImageManipulator: { manipulate: jest.fn() },
  ExpoIntentLauncher: { startActivity: jest.fn() },
  ExpoLocalAuthentication: { getEnrolledLevelAsync: jest.fn(), authenticateAsync: jest.fn() },
  ExpoLocalization: {
    getLocales: jest.fn(() => [{ languageTag: 'en-GB' }]),
    getCalendars: jest.fn(() => [{ timeZone: 'Europe/Paris' }]),
  },
  ExpoLocation: {
    requestForegroundPermissionsAsync: jest.fn(),
    getLastKnownPositionAsync: jest.fn(),
    getCurrentPositionAsync: jest.fn(),
  },
  ExpoMailComposer: { isAvailableAsync: jest.fn(), composeAsync: jest.fn() },
  ExpoNetwork: {
    addListener: () => ({ remove: jest.fn() }),
    getNetworkStateAsync: async () => ({ isConnected: true }),
  },
  ExpoScreenCapture: Platform.select({
    android: { preventScreenCapture: hide(true), allowScreenCapture: hide(false) },
    ios: { enableAppSwitcherProtection: hide(true), disableAppSwitcherProtection: hide(false) },
  }),
  ExpoSecureStore: {
    getValueWithKeyAsync: async (key: string) => keychain.get(key) ?? null,
    setValueWithKeyAsync: async (value: string, key: string) => void keychain.set(key, value),
    deleteValueWithKeyAsync: async (key: string) => void keychain.delete(key),
  },
  ExpoSharing: { shareAsync: jest.fn() },
  ExpoSplashScreen: { preventAutoHideAsync: jest.fn(), hide: jest.fn() },
  RNCDatePicker: { open: jest.fn() },
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  RNCTimePicker: {},
  RNCWebViewModule: { shouldStartLoadWithLockIdentifier: jest.fn() },
  RNDocumentPicker: { saveDocument: jest.fn(), writeDocuments: jest.fn() },
  RNMapsAirModule: {},
};

for (const [name, module] of Object.entries(native)) {
  if (name.startsWith('RN')) Object.defineProperty(NativeModules, name, { value: module });
}

const core = require('expo-modules-core');
const { requireOptionalNativeModule } = core;
// jest-expo passes for Expo Go, which has no calendar.
const standInFor = (name) => (name === 'ExpoGo' ? null : requireOptionalNativeModule(name));
for (const lookup of ['requireNativeModule', 'requireOptionalNativeModule']) {
  core[lookup] = (name: string) =>
    name in native ? Object.assign(standInFor(name) ?? {}, native[name]) : standInFor(name);
}

// A view looks its own functions up in the registry.
globalThis.expo.modules.ExpoCamera = native.ExpoCamera;

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

// Nothing is laid out here, and a list that measures no room draws no row.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

// Google's maps are part of an iOS build that has their key.
UIManager.hasViewManagerConfig = (name) => name === 'AIRGoogleMap';

AppState.currentState = 'active';
jest.mocked(Linking.openURL).mockResolvedValue(true);

const renderer = require('react-native/Libraries/ReactNative/RendererProxy');
export const viewCommands = jest.spyOn(renderer, 'dispatchCommand');
jest.spyOn(renderer, 'findNodeHandle').mockImplementation((view) => (view ? 1 : null));

// A phone's timers end with the app. Here, a toast's or the cache's would keep Jest waiting.
const startTimer = setTimeout;
globalThis.setTimeout = (...args) => startTimer(...args).unref();
