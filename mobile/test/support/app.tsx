import AsyncStorage from '@react-native-async-storage/async-storage';
import { persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { basename } from 'node:path';
import { AppRegistry, AppState, DeviceEventEmitter, Linking, Platform } from 'react-native';
import { queryClient } from '../../src/data/cache';
import { persistOptions } from '../../src/data/persistence';
import { INSETS, keychain, native } from './native';

export const onAndroid = Platform.OS === 'android';
export const site = JSON.parse(process.env.TEST_SITE!);
export const worker = site.workers[Platform.OS][basename(expect.getState().testPath!, '.test.tsx')];

configure({ asyncUtilTimeout: 30_000 });

/** Loads the production entry for a file's tests, each of which fails if the app logs a warning. */
export function installApp({ signedIn, mapKey }: { signedIn: boolean; mapKey: boolean }) {
  const logs = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];

  beforeAll(async () => {
    // The server answers when it will, not inside `act`.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    const extra = { apiUrl: site.url, hasMapKey: { [Platform.OS]: mapKey } };
    Object.assign(native.ExponentConstants.manifest, { scheme: 'jalon', extra });
    if (signedIn) {
      keychain.set('jalon.token', worker.token);
      const owner = { state: { profile: worker.profile }, version: 0 };
      await AsyncStorage.setItem('jalon.owner', JSON.stringify(owner));
    }
    jest.spyOn(AppRegistry, 'registerComponent');
    require('../../index');
  }, 600_000);

  afterEach(async () => {
    jest.useRealTimers();
    await forgetAnswers();
    const logged = logs.flatMap((log) => log.mock.calls.splice(0));
    expect(logged).toEqual([]);
  });
}

/** In memory and on the disk, from which the next test's launch would restore them. */
async function forgetAnswers() {
  queryClient.clear();
  // Saves are throttled: this empty one takes the place of one that is still waiting.
  void persistQueryClientSave({ ...persistOptions, queryClient });
  await persistOptions.persister.removeClient();
}

/** Starts the app from its icon, or from a link. */
export async function launch(path?: string) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(path ? `jalon://${path}` : null);
  const Root = jest.mocked(AppRegistry.registerComponent).mock.lastCall![1]();
  render(<Root />);
  const frame = { x: 0, y: 0, width: 390, height: 844 };
  emitFrom(await nativeView('RNCSafeAreaProvider'), 'onInsetsChange', { insets: INSETS, frame });
}

/** Hands a link to the app while it runs. */
export function receiveLink(url: string) {
  act(() => jest.mocked(Linking.addEventListener).mock.lastCall![1]({ url }));
}

/** Ends the app with no warning. Of these stores, only what they had written is left. */
export async function kill(...stores) {
  const written = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  screen.unmount();
  for (const store of stores) await store.setState({}, true);
  await AsyncStorage.multiSet(written);
}

export const nativeViews = (name: string | RegExp) =>
  screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string' && type.search(name) === 0);

export function nativeView(name: string | RegExp) {
  return waitFor(() => {
    expect(nativeViews(name).length).toBeGreaterThan(0);
    return nativeViews(name)[0]!;
  });
}

export function emitFrom(view, handler: string, nativeEvent: object = {}) {
  act(() => void view.props[handler]({ nativeEvent, persist: () => undefined }));
}

export async function tap(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

export function moveApp(state: 'active' | 'background') {
  AppState.currentState = state;
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const listening = calls.filter((_, at) => results[at]!.value.remove.mock.calls.length === 0);
  act(() => listening.forEach(([, listener]) => listener(state)));
}
