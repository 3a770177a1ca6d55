/** Breaks text into lines that fit: at spaces, and inside a word only if it is longer than a line. */
export function wrap(text: string, fits: (line: string) => boolean): string[] {
  return text.split('\n').flatMap((paragraph) => {
    const lines = [''];
    for (const word of paragraph.match(/[^ ]+/g) ?? []) {
      const pieces = fits(word) ? [word] : [...word];
      pieces.forEach((piece, index) => {
        const line = lines.pop()!;
        const longer = line && index === 0 ? `${line} ${piece}` : line + piece;
        lines.push(...(!line || fits(longer) ? [longer] : [line, piece]));
      });
    }
    return lines;
  });
}
