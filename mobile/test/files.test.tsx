import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { Linking } from 'react-native';
import { pdf } from 'tinypdf';
import {
  emitFrom,
  kill,
  installApp,
  launch,
  moveApp,
  nativeView,
  site,
  tap,
  worker,
  onAndroid,
} from './support/app';
import { DENIED, GRANTED, native, switcher, viewCommands } from './support/native';

installApp({ signedIn: true, mapKey: true });

beforeEach(() => {
  new File(Paths.cache, 'asset').write('<html>The page</html>');
});

const { takePicture } = native.ExpoCamera.ViewPrototypes.ExpoCamera;

function readyCamera() {
  const [shot, saved] = ['shot.jpg', 'saved.jpg'].map((name) => new File(Paths.cache, name));
  for (const file of [shot, saved]) file.write('A photo');
  const release = jest.fn();
  const saveAsync = async () => ({
    uri: saved.uri,
    base64: site.jpeg,
    width: 1316,
    height: 1754,
  });
  const context = {
    release,
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => ({ width: 3000, height: 4000, release, saveAsync }),
  };
  native.ExpoImageManipulator.manipulate.mockReturnValue(context);
  native.ExpoCamera.requestCameraPermissionsAsync.mockResolvedValue(GRANTED);
  takePicture.mockResolvedValue({ uri: shot.uri });
  return { shot, saved, context, release };
}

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
    const blank = pdf();
    blank.page(() => {});
    const picked = new File(Paths.cache, 'picked.pdf');
    picked.write(blank.build());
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
    const { shot, saved, context, release } = readyCamera();
    takePicture.mockRejectedValueOnce(new Error('Failed to capture image'));

    await launch('documents');
    await tap('Take a photo, Identity');
    const camera = await nativeView(/.*ExpoCamera/);
    expect(camera.props.pictureSize).toBe(onAndroid ? '2048x1536' : '1920x1080');
    expect(switcher.hidden).toBe(true);
    emitFrom(camera, 'onCameraReady');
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

function leftIn(folder: string) {
  const file = new File(Paths.cache, folder, 'passport.jpg');
  file.create({ intermediates: true });
  return file;
}

describe('killed', () => {
  const never = new Promise(() => {});

  test('in the camera, the app keeps the pages taken and no raw photo', async () => {
    readyCamera();
    await launch('cvs');
    await tap(/^Take a photo/);
    emitFrom(await nativeView(/.*ExpoCamera/), 'onCameraReady');
    await tap('Take the photo');
    await screen.findByRole('button', { name: 'Use this page', disabled: false });
    takePicture.mockReturnValueOnce(never);
    await tap('Take the photo');
    const left = ['Camera', 'ImageManipulator'].map(leftIn);
    await kill(require('../src/screens/identity/uploads/scans').useScans);

    await launch('cvs');
    await tap(/^Go back to the photos/);
    expect(await screen.findByRole('radio', { name: 'Page 1' })).toBeOnTheScreen();
    await waitFor(() => expect(left.map(({ exists }) => exists)).toEqual([false, false]));
  });

  test.each([
    ['file', 'Sickness', /^Import/],
    ['date', 'Other', 'First day'],
  ])('in the %s picker, it keeps the form and no picked file', async (_picker, type, button) => {
    native.ExpoDocumentPicker.getDocumentAsync.mockReturnValue(never);
    native.RNCDatePicker.open.mockReturnValue(never);
    await launch('leave/new');
    await tap(new RegExp(type), 'radio');
    await tap(button);
    const left = leftIn('DocumentPicker');
    await kill(require('../src/screens/work/leave/draft').useDrafts);

    await launch('leave/new');
    expect(await screen.findByRole('radio', { name: new RegExp(type) })).toBeChecked();
    expect(screen.getByRole('button', { name: button })).toBeEnabled();
    await waitFor(() => expect(left.exists).toBe(false));
  });
});

describe('the vault', () => {
  const { getEnrolledLevelAsync, authenticateAsync } = native.ExpoLocalAuthentication;

  beforeEach(() => {
    require('../src/screens/work/vault/lock').useLock.setState({ state: 'locked' });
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

  async function openPayslip() {
    getEnrolledLevelAsync.mockResolvedValue(1);
    authenticateAsync.mockResolvedValue({ success: true });
    await launch('vault');
    await tap(/^Payslip ·/);
    await downloaded();
  }

  test('it is hidden in the app switcher until its last screen is left', async () => {
    await openPayslip();
    await tap('Back');
    expect(switcher.hidden).toBe(true);
    await tap('Back');
    await waitFor(() => expect(switcher.hidden).toBe(false));
  });

  // On iOS both are sheets inside the app, so the background always means that the user has left.
  test.each([
    ['Share', 1, !onAndroid],
    ['Download', 1, !onAndroid],
    ['Share', 6, true],
  ])('after %s and %i minutes away, it is locked: %s', async (button, minutes, locked) => {
    const { ExpoSharing, RNDocumentPicker } = native;
    const dialog = button === 'Share' ? ExpoSharing.shareAsync : RNDocumentPicker.writeDocuments;
    let close;
    dialog.mockImplementationOnce(() => new Promise((resolve) => (close = resolve)));
    await openPayslip();
    await tap(button);
    await waitFor(() => expect(close).toBeDefined());

    moveApp('background');
    const later = Date.now() + minutes * 60_000;
    const clock = jest.spyOn(Date, 'now').mockReturnValue(later);
    moveApp('active');
    clock.mockRestore();
    close([{ error: null }]);
    expect(screen.queryByText('Your vault is locked') !== null).toBe(locked);
  });
});

const downloaded = () => screen.findByRole('button', { name: 'Download' });

describe('the PDF viewer', () => {
  async function openContract() {
    await launch(`contracts/${worker.contractId}/pdf`);
    return nativeView('RNCWebView');
  }

  test('it hands the downloaded bytes to the page once that is ready', async () => {
    const view = await openContract();
    expect(view.props.newSource.html).toBe('<html>The page</html>');
    emitFrom(view, 'onMessage', { data: 'ready' });
    await downloaded();
    const [, , [message]] = viewCommands.mock.calls.find(([, name]) => name === 'postMessage');
    expect(atob(JSON.parse(message).base64)).toMatch(/^%PDF-.*%%EOF\s*$/s);
    emitFrom(view, 'onMessage', { data: 'rendered' });
    expect(await screen.findByRole('button', { name: 'Zoom in' })).toBeOnTheScreen();
  });

  test('from a link, it downloads the file once', async () => {
    const copy = new File(Paths.cache, 'copies', worker.contractKey);
    if (copy.exists) copy.delete();
    const open = jest.spyOn(XMLHttpRequest.prototype, 'open');
    await openContract();
    await downloaded();
    expect(open.mock.calls.map(([, url]) => url).filter((url) => url.includes('/file'))).toEqual([
      `${site.url}/v1/files/${worker.contractKey}`,
    ]);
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
    expect(await screen.findByText('This document cannot be shown')).toBeOnTheScreen();
  });

  test('where it fails, the contract goes to another app, and can then be signed', async () => {
    emitFrom(await openContract(), 'onMessage', { data: 'failed' });
    await downloaded();
    expect(screen.getByRole('button', { name: 'Sign' })).toBeDisabled();
    await tap('Open in another app');
    await tap('Sign');
    expect(await screen.findByLabelText('6-digit code')).toBeOnTheScreen();

    const type = 'application/pdf';
    if (onAndroid) {
      expect(native.ExpoIntentLauncher.startActivity).toHaveBeenLastCalledWith(
        'android.intent.action.VIEW',
        { data: expect.any(String), type, flags: 1 },
      );
    } else {
      expect(native.ExpoSharing.shareAsync).toHaveBeenLastCalledWith(
        expect.stringMatching(/Contract.*\.pdf$/),
        { mimeType: type },
      );
    }
  });
});

test('opened files stay on the phone, and only the vault’s go in the background', async () => {
  const { contractId, contractKey, payslipKey } = worker;
  const kept = () =>
    [contractKey, payslipKey].map((key) => new File(Paths.cache, 'copies', key).exists);
  native.ExpoLocalAuthentication.getEnrolledLevelAsync.mockResolvedValue(1);
  native.ExpoLocalAuthentication.authenticateAsync.mockResolvedValue({ success: true });
  await launch(`contracts/${contractId}/pdf`);
  await downloaded();
  screen.unmount();

  await launch('vault');
  await tap(/^Payslip/);
  await downloaded();
  expect(kept()).toEqual([true, true]);
  moveApp('background');
  moveApp('active');
  expect(kept()).toEqual([true, false]);
});

// It comes last, since this file's account does not sign in again.
test('signing out clears what the camera and the picker have left', async () => {
  await launch('account');
  await tap('Sign out');
  const left = ['Camera', 'DocumentPicker', 'ImageManipulator'].map(leftIn);
  await screen.findByRole('button', { name: 'Cancel' });
  fireEvent.press(screen.getAllByRole('button', { name: /^Sign out/ }).at(-1));
  await screen.findByRole('button', { name: 'Sign in' });
  await waitFor(() => expect(left.filter(({ exists }) => exists)).toEqual([]));
});
