/** Lower-case words with no accent or punctuation, one space apart: "L’Haÿ-les-Roses" is "l hay les roses". */
export function plainWords(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replaceAll('œ', 'oe')
    .replaceAll('æ', 'ae')
    .replace(/[^\p{L}\d]+/gu, ' ')
    .trim();
}
