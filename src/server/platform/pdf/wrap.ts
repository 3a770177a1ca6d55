/** Breaks text into lines that fit: at spaces, and inside a word only if it is longer than a line. */
export function wrap(text: string, width: number, measure: (text: string) => number): string[] {
  return text.split('\n').flatMap((paragraph) => {
    const lines = [''];
    let used = 0;
    for (const word of paragraph.match(/[^ ]+/g) ?? []) {
      const pieces = measure(word) <= width ? [word] : [...word];
      for (const [index, piece] of pieces.entries()) {
        const addition = used > 0 && index === 0 ? ` ${piece}` : piece;
        used += measure(addition);
        if (used <= width) {
          lines[lines.length - 1] += addition;
        } else {
          lines.push(piece);
          used = measure(piece);
        }
      }
    }
    return lines;
  });
}
