import { plainWords } from '@shared/plainWords';

/** One spelling for all the ways of writing a place: "ST ETIENNE CEDEX 2", "Lyon 03", "Lyon 3ème". */
export function nameKey(name: string): string {
  return plainWords(name.replace(/\bs\//i, 'sur '))
    .replace(/\bst(e?) /g, 'saint$1 ')
    .replace(/ cedex( \d+)?$/, '')
    .replace(/^(paris|lyon|marseille) ?0?(\d\d?) ?(e|er|i?eme?)?( arr[a-z]*)?$/, '$1 $2');
}
