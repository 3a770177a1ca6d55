import type { Expected } from '@shared/api/causes';

/** PostgreSQL's class 22: a value that a column cannot hold. The first that matches counts. */
const DATA_EXCEPTIONS: [codes: RegExp, expected: Expected][] = [
  [/^22001$/, 'shorterText'],
  [/^22003$/, 'smallerNumber'],
  [/^2200[78]$/, 'date'],
  [/^22009$/, 'datetime'],
  [/^22(021|P05)$/, 'storable'],
  [/^22[0-9A-Z]{3}$/, 'wellFormed'],
];

/** What a value should have been, if this error code says that PostgreSQL refused one. */
export function expectedByDatabase(code: string): Expected | undefined {
  return DATA_EXCEPTIONS.find(([codes]) => codes.test(code))?.[1];
}
