import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import {
  DeviceEventEmitter,
  Keyboard,
  KeyboardAvoidingView,
  Linking,
  Platform,
  StyleSheet,
} from 'react-native';
import { queryClient } from '../src/data/cache';
import {
  emitFrom,
  installApp,
  launch,
  moveApp,
  nativeView,
  nativeViews,
  pressBack,
  site,
  tap,
  worker,
} from './support/app';
import { DENIED, GRANTED, INSETS, native, viewCommands } from './support/native';

installApp({ signedIn: true, mapKey: true });

const onAndroid = Platform.OS === 'android';

/** The views around this one that wait to be told their size, innermost first. */
function measuredAround(view) {
  const found = [];
  for (let at = view.parent; at; at = at.parent)
    if (at.type === 'View' && at.props.onLayout) found.push(at);
  return found;
}

test('every screen that a plain link opens renders, with the server’s answers', async () => {
  native.ExpoLocalAuthentication.getEnrolledLevelAsync.mockResolvedValue(1);
  native.ExpoLocalAuthentication.authenticateAsync.mockResolvedValue({ success: true });
  const { SCREENS, TABS } = require('../src/navigation/destinations');
  for (const { path, component } of [...TABS, ...SCREENS].filter(
    ({ path }) => !/:|sign-in/.test(path),
  )) {
    await launch(path);
    await waitFor(() =>
      expect([path, screen.UNSAFE_queryAllByType(component).length]).toEqual([path, 1]),
    );
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    await act(() => new Promise((resolve) => setTimeout(resolve)));
    expect(screen.queryByText(/Something went wrong|could not be loaded/)).toBeNull();
    screen.unmount();
  }
});

describe('adding a file', () => {
  test('with the camera denied, it offers the import and the settings', async () => {
    native.ExpoCamera.requestCameraPermissionsAsync.mockResolvedValue(DENIED);
    await launch('cvs');
    await tap(/^Take a photo/);
    await tap('Open settings');
    expect(Linking.openSettings).toHaveBeenCalled();
    expect(screen.getByRole('button', { name: /^Import/ })).toBeEnabled();
  });

  test('a cancelled picker says nothing, and the next file is uploaded under its name', async () => {
    const { PDFDocument } = require('pdf-lib/cjs');
    const pdf = await PDFDocument.create();
    const picked = new File(Paths.cache, 'picked.pdf');
    picked.write(await pdf.save());
    const asset = {
      uri: picked.uri,
      size: picked.size,
      name: 'CV été.pdf',
      mimeType: 'application/pdf',
    };
    native.ExpoDocumentPicker.getDocumentAsync
      .mockResolvedValueOnce({ canceled: true, assets: null })
      .mockResolvedValueOnce({ canceled: false, assets: [asset] });

    await launch('cvs');
    await screen.findByText('No CV yet');
    await tap(/^Import/);
    await screen.findByRole('button', { name: /^Import/, busy: false });
    expect(screen.queryByText(/could not be prepared/)).toBeNull();

    await tap(/^Import/);
    await screen.findByText(/^Added on/);
    // The upload's own row has the same name, and leaves once the list has the CV.
    expect(await screen.findByText(/^CV été/)).toBeOnTheScreen();
    expect(picked.exists).toBe(false);
  });

  test('a missed photo is said, and the next is made smaller, sent as a PDF and not kept', async () => {
    const [shot, saved] = ['shot.jpg', 'saved.jpg'].map((name) => new File(Paths.cache, name));
    for (const file of [shot, saved]) file.write('A photo');
    const release = jest.fn();
    const saveAsync = async () => ({ uri: saved.uri, base64: site.jpeg });
    const context = {
      release,
      resize: jest.fn().mockReturnThis(),
      renderAsync: async () => ({ width: 3000, height: 4000, release, saveAsync }),
    };
    native.ExpoImageManipulator.manipulate.mockReturnValue(context);
    native.ExpoCamera.requestCameraPermissionsAsync.mockResolvedValue(GRANTED);
    native.ExpoCamera.ViewPrototypes.ExpoCamera.takePicture
      .mockRejectedValueOnce(new Error('Failed to capture image'))
      .mockResolvedValueOnce({ uri: shot.uri });

    await launch('documents');
    await tap('Take a photo, Identity');
    emitFrom(await nativeView(/.*ExpoCamera/), 'onCameraReady');
    await tap('Take the photo');
    await screen.findByText('The photo was not taken. Try again.');
    await screen.findByRole('button', { name: 'Take the photo', busy: false });
    await tap('Take the photo');
    await tap('Use this page');

    expect(await screen.findByText('Uploaded')).toBeOnTheScreen();
    expect(context.resize).toHaveBeenCalledWith({ width: 1316 });
    expect(release).toHaveBeenCalledTimes(3);
    expect([shot.exists, saved.exists]).toEqual([false, false]);
  });
});

describe('reporting a bug', () => {
  async function report() {
    await launch('account');
    await screen.findByText('Report a bug');
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    await tap(/Report a bug/);
  }

  test('it opens the composer with the version', async () => {
    native.ExpoMailComposer.isAvailableAsync.mockResolvedValue(true);
    await report();
    await waitFor(() => expect(native.ExpoMailComposer.composeAsync).toHaveBeenCalled());
    expect(native.ExpoMailComposer.composeAsync.mock.lastCall[0]).toMatchObject({
      recipients: ['aide@agence.example'],
      body: expect.stringContaining('Jalon 1.0.0 (7)'),
    });
  });

  test('with no mail app, it gives the address to copy', async () => {
    native.ExpoMailComposer.isAvailableAsync.mockResolvedValue(false);
    jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('Unable to open URL'));
    await report();
    expect(await screen.findByText(/Write to aide@agence.example/)).toBeOnTheScreen();
    await tap(/^Copy/);
    await screen.findByText(/copied/);
    expect(native.ExpoClipboard.setStringAsync).toHaveBeenCalledWith('aide@agence.example', {});
  });
});

test('what the agency does reaches the open screen, through Expo’s fetch', async () => {
  const { id, workerRef, ref } = worker.toWithdraw;
  await launch(`contracts/${id}`);
  await screen.findByRole('button', { name: 'Read and sign' });
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  await fetch(`${site.url}/agency/v1/workers/${workerRef}/contracts/${ref}/withdrawal`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${site.agencyKey}` },
  });
  expect(await screen.findByText(/The agency has withdrawn this contract/)).toBeOnTheScreen();
});

describe('the vault', () => {
  const { getEnrolledLevelAsync, authenticateAsync } = native.ExpoLocalAuthentication;

  beforeEach(() => {
    require('../src/screens/vault/lock').useLock.setState({ state: 'locked' });
    authenticateAsync.mockClear();
    jest.mocked(Linking.openSettings).mockClear();
  });

  test('a phone with no lock is sent to its settings', async () => {
    getEnrolledLevelAsync.mockResolvedValue(0);
    await launch('vault');
    await tap('Open settings');
    expect(onAndroid ? Linking.sendIntent : Linking.openSettings).toHaveBeenCalled();
    expect(authenticateAsync).not.toHaveBeenCalled();
  });

  test('it stays shut on a refusal, opens on a success, and locks in the background', async () => {
    getEnrolledLevelAsync.mockResolvedValue(1);
    authenticateAsync
      .mockResolvedValueOnce({ success: false })
      .mockResolvedValue({ success: true });
    await launch('vault');
    await screen.findByRole('button', { name: 'Unlock', busy: false });
    await tap('Unlock');
    await screen.findByText('Payslip · January');
    moveApp('background');
    moveApp('active');
    expect(screen.getByText('Your vault is locked')).toBeOnTheScreen();
  });
});

describe('the PDF viewer', () => {
  async function openContract() {
    new File(Paths.cache, 'asset').write('<html>The page</html>');
    await launch(`contracts/${worker.contractId}/pdf`);
    return nativeView('RNCWebView');
  }

  test('it hands the downloaded bytes to the page once that is ready', async () => {
    const view = await openContract();
    expect(view.props.newSource.html).toBe('<html>The page</html>');
    emitFrom(view, 'onMessage', { data: 'ready' });
    const [, , [message]] = viewCommands.mock.calls.find(([, name]) => name === 'postMessage');
    expect(atob(JSON.parse(message).base64)).toMatch(/^%PDF-.*%%EOF\s*$/s);
    emitFrom(view, 'onMessage', { data: 'rendered' });
    expect(await screen.findByRole('button', { name: 'Zoom in' })).toBeOnTheScreen();
  });

  test('it follows no link, and says so when the system ends its web view', async () => {
    const view = await openContract();
    emitFrom(view, 'onShouldStartLoadWithRequest', { url: 'https://a.example', lockIdentifier: 1 });
    expect(native.RNCWebViewModule.shouldStartLoadWithLockIdentifier).toHaveBeenCalledWith(
      false,
      1,
    );
    expect(Linking.canOpenURL).not.toHaveBeenCalled();
    emitFrom(view, onAndroid ? 'onRenderProcessGone' : 'onContentProcessDidTerminate');
    expect(screen.getByText('This document cannot be shown')).toBeOnTheScreen();
  });
});

test('a form’s button stays above the home bar, and rises with the keyboard', async () => {
  await launch('profile');
  const [body] = measuredAround(await screen.findByRole('button', { name: 'Save' }));
  const [header] = measuredAround(screen.getByRole('heading', { name: 'My profile' }));
  const [top, bottom, keyboardTop] = [INSETS.top + 59, 844 - INSETS.bottom, 500];
  const frame = screen.UNSAFE_getAllByType(KeyboardAvoidingView).at(-1).parent;
  expect(StyleSheet.flatten(frame.props.style).paddingBottom).toBe(INSETS.bottom);

  emitFrom(header, 'onLayout', { layout: { height: top } });
  emitFrom(body, 'onLayout', { layout: { y: 0, height: bottom - top } });
  const endCoordinates = { screenY: keyboardTop, height: 844 - keyboardTop };
  DeviceEventEmitter.emit(onAndroid ? 'keyboardDidShow' : 'keyboardWillShow', { endCoordinates });
  await waitFor(() => expect(body).toHaveStyle({ paddingBottom: bottom - keyboardTop }));
});

test('a sheet closes the keyboard as it opens, and its own field takes the focus and gives it up', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await launch('advances');
  await tap(/an advance/);
  expect(dismiss).toHaveBeenCalledTimes(1);
  const amount = await screen.findByLabelText(/^Amount/);
  fireEvent(amount, 'focus', { nativeEvent: { target: 1 } });
  fireEvent.changeText(amount, '120,50');
  fireEvent(amount, 'blur', { nativeEvent: { target: 1 } });
  expect(await screen.findByDisplayValue('120,50')).toBeOnTheScreen();
});

if (onAndroid) {
  test('the date picker is the system’s dialog, and dismissing it changes nothing', async () => {
    const day = new Date(2031, 4, 3).getTime();
    native.RNCDatePicker.open
      .mockResolvedValueOnce({ action: 'dateSetAction', timestamp: day })
      .mockResolvedValueOnce({ action: 'dismissedAction' });
    await launch('leave/new');
    await tap('First day');
    await tap('Last day, 3 May 2031');
    expect(native.RNCDatePicker.open.mock.lastCall[0]).toMatchObject({
      value: day,
      minimumDate: day,
    });
    expect(await screen.findAllByText('3 May 2031')).toHaveLength(2);
  });

  test('the back button closes a sheet, then leaves the screen', async () => {
    await launch('advances');
    await tap(/an advance/);
    await screen.findByLabelText(/^Amount/);
    pressBack();
    expect(screen.queryByLabelText(/^Amount/)).toBeNull();
    expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
    pressBack();
    expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
  });

  test('the back button asks before typed text is lost, and then closes the question', async () => {
    await launch('profile');
    fireEvent.changeText(await screen.findByLabelText('First name'), 'Nadia');
    await screen.findByDisplayValue('Nadia');
    pressBack();
    await screen.findByText('Leave without saving?');
    pressBack();
    expect(screen.queryByText('Leave without saving?')).toBeNull();
    expect(screen.getByDisplayValue('Nadia')).toBeOnTheScreen();
  });
} else {
  test('the date picker fits a 320-point phone, and takes a day once it is confirmed', async () => {
    await launch('leave/new');
    await tap('First day');
    const picker = await nativeView('RNDateTimePicker');
    const [calendar, room] = measuredAround(picker);
    emitFrom(calendar, 'onLayout', { layout: { width: 330 } });
    emitFrom(room, 'onLayout', { layout: { width: 254 } });
    expect(calendar).toHaveStyle({ transform: [{ scale: 254 / 330 }] });

    emitFrom(picker, 'onChange', { timestamp: new Date(2031, 4, 3, 23, 30).getTime() });
    await tap('Choose');
    expect(await screen.findByRole('button', { name: 'First day, 3 May 2031' })).toBeOnTheScreen();
  });
}

test.each([
  ['a map that has loaded stays', true],
  ['a map that never loads gives way to the list', false],
])('%s', async (_name, loads) => {
  await launch('offers');
  await screen.findByText('Soudeur TIG (H/F)');
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  fireEvent.press(screen.getByText('Map'));
  const [map] = nativeViews(onAndroid ? 'RNMapsMapView' : 'RNMapsGoogleMapView');
  expect(map.props.initialRegion.latitude).toBeCloseTo(45.76, 1);
  if (loads) emitFrom(map, 'onMapLoaded');
  act(() => jest.advanceTimersByTime(15_000));
  expect(nativeViews('RNMaps').length > 0).toBe(loads);
  expect(screen.queryByText(/The map could not be loaded/) === null).toBe(loads);
});
