import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { native } from '../../test/support/native';
import { deviceFiles } from './files';

const PAYSLIP = {
  fileName: 'Paie [été] 100 %.pdf',
  mime: 'application/pdf',
  bytes: new Uint8Array([1, 2, 3]),
};

test('a queued file is kept outside the cache until it is forgotten', async () => {
  await deviceFiles.keep('one', PAYSLIP.bytes);
  await deviceFiles.clearCopies([]);
  expect(await deviceFiles.keptIds()).toEqual(['one']);
  const part = await deviceFiles.formPart('one', PAYSLIP);
  expect(part).toEqual({
    uri: `${Paths.document.uri}uploads/one`,
    name: PAYSLIP.fileName,
    type: PAYSLIP.mime,
  });
  expect(await deviceFiles.read(part.uri)).toEqual(PAYSLIP.bytes);

  await deviceFiles.forget('one');
  await deviceFiles.forget('one');
  expect(await deviceFiles.formPart('one', PAYSLIP)).toBeNull();
});

test('a shared copy lasts while the other app has it, and no longer', async () => {
  native.ExpoSharing.shareAsync.mockImplementation(async (uri) => {
    await deviceFiles.clearCopies([]);
    expect(await new File(uri).bytes()).toEqual(PAYSLIP.bytes);
  });
  await deviceFiles.share(PAYSLIP);

  const [uri, options] = native.ExpoSharing.shareAsync.mock.lastCall;
  // Android parses it as a java.net.URI, which refuses these.
  expect(uri).not.toMatch(/[[\] ]/);
  expect([new File(uri).name, options.mimeType]).toEqual([PAYSLIP.fileName, PAYSLIP.mime]);
  await deviceFiles.clearCopies([]);
  expect(new File(uri).exists).toBe(false);
});

test('the copy of a download is read back until it is cleared', async () => {
  await deviceFiles.writeCopy('cv', new Uint8Array([9]));
  await deviceFiles.writeCopy('cv', new Uint8Array([4, 5]));
  await deviceFiles.writeCopy('payslip', PAYSLIP.bytes);
  expect(await deviceFiles.readCopy('payslip')).toEqual(PAYSLIP.bytes);

  await deviceFiles.clearCopies(['cv']);
  expect(await deviceFiles.readCopy('payslip')).toBeUndefined();
  expect(await deviceFiles.readCopy('cv')).toEqual(new Uint8Array([4, 5]));
});

test('a full disk leaves no half of a copy to read', async () => {
  const { write } = File.prototype;
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (bytes) {
    write.call(this, bytes.slice(0, 1));
    throw new Error('No space left');
  });
  await expect(deviceFiles.writeCopy('large', PAYSLIP.bytes)).rejects.toThrow('No space left');
  expect(await deviceFiles.readCopy('large')).toBeUndefined();
});

const { saveDocument, writeDocuments } = native.RNDocumentPicker;
/** Android asks where, and then writes. iOS does both at once. */
const saveDialog = Platform.select({ android: saveDocument, ios: writeDocuments });

test('a download asks where to put one named file, whose copy lasts until it is written', async () => {
  writeDocuments.mockImplementationOnce(async () => {
    await deviceFiles.clearCopies([]);
    return [{ error: null }];
  });
  expect(await deviceFiles.save(PAYSLIP)).toBe(true);

  const [{ sourceUris, ...label }] = saveDialog.mock.lastCall;
  expect(label).toMatchObject({ fileName: PAYSLIP.fileName, mimeType: PAYSLIP.mime });
  expect(await new File(sourceUris[0]).bytes()).toEqual(PAYSLIP.bytes);
});

test('choosing nowhere is not a failure, and anything else is', async () => {
  saveDialog.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });
  expect(await deviceFiles.save(PAYSLIP)).toBe(false);
  writeDocuments.mockResolvedValueOnce([{ error: 'No data was copied' }]);
  await expect(deviceFiles.save(PAYSLIP)).rejects.toThrow('No data was copied');
  expect(deviceFiles.coversApp()).toBe(false);
});

test('with no app to open a file in, the share sheet offers it', async () => {
  native.ExpoIntentLauncher.startActivity.mockRejectedValueOnce(new Error('No Activity found'));
  native.ExpoSharing.shareAsync.mockClear();
  await deviceFiles.open(PAYSLIP);
  expect(native.ExpoSharing.shareAsync).toHaveBeenCalledTimes(1);
});

/** The service as the next start finds it: on the same disk, with nothing in memory. */
function restarted() {
  for (const name of [
    '@react-native-documents/picker',
    'expo-crypto',
    'expo-file-system',
    'expo-intent-launcher',
    'expo-sharing',
    'react-native',
  ]) {
    const library = require(name);
    jest.doMock(name, () => library);
  }
  let service;
  jest.isolateModules(() => void (service = require('./files').deviceFiles));
  return service;
}

test.each([
  ['share', native.ExpoSharing.shareAsync],
  ['save', saveDialog],
])('killed during a %s, the app clears the copy at its next start', async (way, dialog) => {
  dialog.mockReturnValueOnce(new Promise(() => {}));
  void restarted()[way](PAYSLIP);
  const [given] = dialog.mock.lastCall;
  const copy = new File(given.sourceUris?.[0] ?? given);
  expect(copy.exists).toBe(true);

  await restarted().clearCopies([]);
  expect(copy.exists).toBe(false);
});
