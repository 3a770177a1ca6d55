/** In lower case, with no accent or ligature. */
export function unaccented(text: string): string {
  if (!/[^ -~]/.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replaceAll('œ', 'oe')
    .replaceAll('æ', 'ae');
}

/** Lower-case words with no accent or punctuation, one space apart: "L’Haÿ-les-Roses" is "l hay les roses". */
export function plainWords(text: string): string {
  return unaccented(text)
    .replace(/[^\p{L}\d]+/gu, ' ')
    .trim();
}
