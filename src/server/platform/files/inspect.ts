import { fileTypeFromBuffer, type FileTypeResult } from 'file-type';
import { Refusal } from '@shared/api/refusal';
import { MIMES, type FilePurpose } from '@shared/platform/files/file';
import { fileRefusals } from '@shared/platform/files/refusals';
import { mimesFor } from '@shared/platform/files/rules';
import type { Adapters } from '../context/adapters';
import * as pdf from '../pdf/tools';
import { isCutShort } from './cutShort';
import { cleanPhoto } from './photos';
import { redrawPhoto } from './redraw';

export interface Inspected {
  mime: string;
  content: Buffer;
}

/** Reads a file's type from its content alone, and refuses what `purpose` does not take or nobody could open. */
export async function inspect(
  content: Buffer,
  purpose: FilePurpose,
  tools: Pick<Adapters, 'pdf' | 'redrawPhoto'> = { pdf, redrawPhoto },
): Promise<Inspected> {
  try {
    const outer = await fileTypeFromBuffer(content);
    const type = outer?.ext === 'cfb' ? officeTypeOf(content) : outer;
    if (type?.ext === 'docm') throw fileRefusals.file_has_macros();

    const accepted = mimesFor(purpose);
    if (!type || !accepted.includes(type.mime)) {
      const found = type?.ext.toUpperCase() ?? null;
      throw fileRefusals.file_type_refused({ found, word: accepted.includes(MIMES.doc) });
    }
    if (isCutShort(content, type.mime)) throw fileRefusals.file_damaged();
    if (type.mime.startsWith('image/')) return await cleanPhoto(content, tools.redrawPhoto);
    const fault = type.mime === MIMES.pdf && (await tools.pdf.faultOf(content));
    if (fault) throw fileRefusals[fault]();
    return { mime: type.mime, content };
  } catch (error) {
    throw error instanceof Refusal ? error : fileRefusals.file_damaged();
  }
}

/** True unless these first bytes are enough to tell that a file is something else. */
export async function mayBePhoto(head: Buffer): Promise<boolean> {
  const type = await fileTypeFromBuffer(head).catch(() => undefined);
  return type?.mime.startsWith('image/') ?? true;
}

/**
 * DOC, XLS and a locked DOCX share one container, and differ by the names of its streams. These are
 * searched for, as the container's parsers fill the memory on a chain of sectors that loops.
 */
function officeTypeOf(content: Buffer): FileTypeResult | undefined {
  const has = (stream: string): boolean => content.includes(`${stream}\0`, 0, 'utf16le');
  if (has('EncryptedPackage')) throw fileRefusals.file_locked();
  if (has('_VBA_PROJECT')) throw fileRefusals.file_has_macros();
  if (has('WordDocument')) return { ext: 'doc', mime: MIMES.doc };
  return has('Workbook') ? { ext: 'xls', mime: 'application/vnd.ms-excel' } : undefined;
}
