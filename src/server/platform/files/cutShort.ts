import { MIMES } from '@shared/platform/files/file';

const CHECKS: Record<string, (content: Buffer) => boolean> = {
  [MIMES.pdf]: isPdfCutShort,
  [MIMES.docx]: isZipCutShort,
  [MIMES.doc]: isCompoundFileCutShort,
  [MIMES.heic]: isHeifCutShort,
  [MIMES.heif]: isHeifCutShort,
};

/** Whether a file lacks its end, as after a broken download. A JPEG's or PNG's decoder says so itself. */
export function isCutShort(content: Buffer, mime: string): boolean {
  return CHECKS[mime]?.(content) ?? false;
}

/**
 * Readers show what is left of such a PDF, and say nothing. Each revision ends with the mark, so no
 * object may follow the last one. Other bytes may: some web sites append padding, or a page of HTML.
 */
function isPdfCutShort(content: Buffer): boolean {
  const end = content.lastIndexOf('%%EOF');
  return end === -1 || /\d \d+ obj\b/.test(content.toString('latin1', end));
}

/** A ZIP ends with a record of 22 bytes, then a comment of up to 65,535. */
function isZipCutShort(content: Buffer): boolean {
  return !content.subarray(-22 - 65_535, -18).includes('PK\x05\x06');
}

/** Offsets in the header of a DOC's container (MS-CFB, 2.2). */
const HEADER = { sectorShift: 30, tableSectorCount: 44, tableSectors: 76 };
const FREE_SECTOR = 0xffffffff;

/** Its table has four bytes for each sector. The first sector past the file's end must be unused. */
function isCompoundFileCutShort(content: Buffer): boolean {
  const sectorBytes = 2 ** content.readUInt16LE(HEADER.sectorShift);
  const offsetInTable = 4 * (Math.ceil(content.length / sectorBytes) - 1);
  const part = Math.floor(offsetInTable / sectorBytes);
  if (part >= content.readUInt32LE(HEADER.tableSectorCount)) return false;

  const tableSector = content.readUInt32LE(HEADER.tableSectors + 4 * part);
  const entry = (tableSector + 1) * sectorBytes + (offsetInTable % sectorBytes);
  return entry + 4 > content.length || content.readUInt32LE(entry) !== FREE_SECTOR;
}

/**
 * The decoder leaves the tiles that are missing blank. The file is a row of boxes, each led by its
 * size and its type, and `mdat` holds the pixels. Size 1 stands for a longer field, and 0 for the rest.
 */
function isHeifCutShort(content: Buffer): boolean {
  for (let start = 0; start + 16 <= content.length;) {
    const short = content.readUInt32BE(start);
    const size = short === 1 ? Number(content.readBigUInt64BE(start + 8)) : short;
    if (size < 8) return false;
    if (start + size > content.length) {
      return content.toString('latin1', start + 4, start + 8) === 'mdat';
    }
    start += size;
  }
  return false;
}
