import { getDocumentAsync } from 'expo-document-picker';
import { enforce } from '@shared/api/refusal';
import { MIMES, type UploadPurpose } from '@shared/platform/files/file';
import { fileNameFor } from '@shared/platform/files/names';
import { checkFileSize, MEGABYTE, mimesFor } from '@shared/platform/files/rules';
import type { FileContent, FileService } from '../../../services/files';
import { shrinkPhoto } from './photos';

/** Null if the user picks nothing. Only the server, which reads the content, judges the type. */
export async function pickFile(
  files: FileService,
  purpose: UploadPurpose,
): Promise<FileContent | null> {
  const { assets } = await getDocumentAsync({ type: mimesFor(purpose), base64: false });
  if (!assets?.[0]) return null;
  const { uri, name, size, mimeType } = assets[0];
  const mime = mimeType || 'application/octet-stream';
  try {
    // Where this phone cannot decode the photo, the server will.
    const photo = isWorthShrinking(mime, size) && (await shrinkPhoto(files, uri).catch(() => null));
    if (photo)
      return { fileName: fileNameFor(name, MIMES.jpg), mime: MIMES.jpg, bytes: photo.bytes };

    if (size) enforce(checkFileSize(purpose, size));
    return { fileName: fileNameFor(name, mime), mime, bytes: await files.read(uri) };
  } finally {
    await files.discard(uri);
  }
}

function isWorthShrinking(mime: string, size = 0): boolean {
  return mime === MIMES.heic || mime === MIMES.heif || (mime === MIMES.jpg && size > MEGABYTE);
}
