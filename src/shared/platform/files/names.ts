import { MIMES } from './file';

/** At four bytes a character, it still fits in a file system's 255. */
export const MAX_NAME_LENGTH = 60;

const KNOWN_EXTENSION = /\.(pdf|jpe?g|png|hei[cf]|docx?)$/i;
/** What a file system forbids, and what is invisible or reorders the text. */
const UNSAFE = /[\p{C}\s/\\:*?"<>|]+/gu;

export function withoutExtension(fileName: string): string {
  return fileName.replace(KNOWN_EXTENSION, '');
}

/** A name that is safe on any disk, and whose extension tells the truth about the content. */
export function fileNameFor(given: string, mime: string): string {
  const words = withoutExtension(given.normalize().replace(UNSAFE, ' ').trim());
  const stem = [...words.replace(/^[. ]+/, '')].slice(0, MAX_NAME_LENGTH).join('').trim();
  const extension = Object.entries(MIMES).find(([, known]) => known === mime)?.[0];
  return (stem || 'document') + (extension ? `.${extension}` : '');
}

/** "CV.pdf", or else the first of "CV (2).pdf", "CV (3).pdf"… that is not taken. Case is ignored. */
export function distinctName(fileName: string, taken: string[]): string {
  const stem = withoutExtension(fileName);
  const others = new Set(taken.map((name) => name.toLowerCase()));
  let name = fileName;
  for (let rank = 2; others.has(name.toLowerCase()); rank++) {
    const mark = ` (${rank})`;
    const start = [...stem].slice(0, MAX_NAME_LENGTH - mark.length).join('');
    name = start.trim() + mark + fileName.slice(stem.length);
  }
  return name;
}
