const GROUPED = [
  /^(?<whole>\d+)(?:[.,](?<cents>\d{0,2}))?$/,
  /^(?<whole>\d{1,3}(?:[ '’]\d{3})+)(?:[.,](?<cents>\d{0,2}))?$/,
  /^(?<whole>\d{1,3}(?:\.\d{3})+),(?<cents>\d{1,2})$/,
  /^(?<whole>\d{1,3}(?:,\d{3})+)\.(?<cents>\d{1,2})$/,
];

/**
 * Reads euros as people type them ("150,50", "150.5", "1 200 €", "150€50") and gives cents.
 * Null for anything else, and for "1.200", which is either one euro or twelve hundred.
 */
export function parseEuros(typed: string): number | null {
  const figure = typed
    .replace(/(\d)\s?€\s?(\d\d)\s*$/, '$1,$2')
    .replace(/^(\s*[-−+]?)\s*(€|EUR)|(€|euros?|EUR)\s*$/gi, '$1')
    .replace(/\s+/g, ' ')
    .trim();
  const unsigned = figure.replace(/^[-−+] ?/, '');
  const parts = GROUPED.map((spelling) => spelling.exec(unsigned)?.groups).find(Boolean);
  if (!parts?.whole) return null;
  const cents = Number(parts.whole.replace(/\D/g, '') + (parts.cents ?? '').padEnd(2, '0'));
  if (!Number.isSafeInteger(cents)) return null;
  return /^[-−]/.test(figure) ? 0 - cents : cents;
}
