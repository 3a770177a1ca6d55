import { fileTypeFromBuffer } from 'file-type';
import { Refusal } from '@shared/api/refusal';
import { MIMES, type FilePurpose } from '@shared/files/file';
import { fileRefusals } from '@shared/files/refusals';
import { mimesFor } from '@shared/files/rules';
import { cleanPhoto } from './photos';

export interface Inspected {
  mime: string;
  content: Buffer;
}

/** Reads a file's type from its content alone, and refuses what `purpose` does not take. */
export async function inspect(content: Buffer, purpose: FilePurpose): Promise<Inspected> {
  try {
    const type = await fileTypeFromBuffer(content);
    if (type?.ext === 'docm') throw fileRefusals.file_has_macros();

    const accepted = mimesFor(purpose);
    if (!type || !accepted.includes(type.mime)) {
      const found = type?.ext.toUpperCase() ?? null;
      throw fileRefusals.file_type_refused({ found, word: accepted.includes(MIMES.doc) });
    }
    return type.mime.startsWith('image/')
      ? await cleanPhoto(content)
      : { mime: type.mime, content };
  } catch (error) {
    throw error instanceof Refusal ? error : fileRefusals.file_damaged();
  }
}
