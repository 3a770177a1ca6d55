import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { native } from '../../test/support/native';
import { deviceFiles } from './files';

const PAYSLIP = {
  fileName: 'Paie été 100 %.pdf',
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

test('a download goes into the chosen folder, beside any earlier one', async () => {
  const folder = new Directory(Paths.document, 'chosen');
  folder.create();
  native.FileSystem.pickDirectoryAsync.mockResolvedValue({ uri: folder.uri });
  // Android numbers a second copy in its own code, which does not run here.
  const names = Platform.OS === 'ios' ? ['Paie.pdf', 'Paie (2).pdf'] : ['Paie.pdf'];
  for (const name of names) {
    expect(await deviceFiles.save({ ...PAYSLIP, fileName: 'Paie.pdf' })).toBe(true);
    expect(await new File(folder, name).bytes()).toEqual(PAYSLIP.bytes);
  }
});

test('choosing no folder is not a failure, and anything else is', async () => {
  const code = Platform.select({
    ios: 'ERR_FILE_PICKING_CANCELLED',
    android: 'ERR_PICKER_CANCELLED',
  });
  native.FileSystem.pickDirectoryAsync.mockRejectedValueOnce({ code });
  expect(await deviceFiles.save(PAYSLIP)).toBe(false);
  native.FileSystem.pickDirectoryAsync.mockRejectedValueOnce(new Error('No space left'));
  await expect(deviceFiles.save(PAYSLIP)).rejects.toThrow('No space left');
});
