import { extensionOf, openSheets } from '../sheets/open';
import type { CountKnown, Sheet } from '../sheets/rows';
import { headingsOf, type Headings } from './headers';
import type { Importer } from './importer';
import type { ImportKind } from './kind';
import { interviewWith, questionOf, type Interview } from './questions';

/** The one question whose answer is not remembered: next month's sheet has another name. */
export const SHEET = 'sheet';

export interface Fit {
  kind: ImportKind;
  headings: Headings;
}

/** Picks, for a row of headers, the kind that lacks no column and then the one that knows the most. */
export function fitter(kinds: ImportKind[], interview: Interview): (headers: string[]) => Fit {
  const fits = kinds.map((kind) => ({ kind, headings: headingsOf(kind.columns, interview) }));
  return (headers) =>
    fits.reduce((best, fit) => (scoreOf(fit, headers) > scoreOf(best, headers) ? fit : best));
}

function isWhole({ headings }: Fit, headers: string[]): boolean {
  return headings.missing(headers).length === 0;
}

function scoreOf(fit: Fit, headers: string[]): number {
  return fit.headings.countKnown(headers) + (isWhole(fit, headers) ? headers.length : 0);
}

function counterFor(fitFor: (headers: string[]) => Fit): CountKnown {
  return (cells) => fitFor(cells).headings.countKnown(cells);
}

/** The sheet to import, and the names of the others. There is none until the operator has chosen between several that fit. */
export async function chooseSheet(
  file: string,
  kinds: ImportKind[],
  interview: Interview,
): Promise<{ sheet: Sheet | undefined; others: string[] }> {
  const fitFor = fitter(kinds, interview);
  const sheets = await openSheets(file, counterFor(fitFor));
  const whole = sheets.filter(({ headers }) => isWhole(fitFor(headers), headers));
  const known = sheets.filter(({ headers }) => counterFor(fitFor)(headers) > 0);
  const candidates = [whole, known].find((some) => some.length > 0) ?? sheets.slice(0, 1);
  const names = candidates.map(({ name }) => name ?? '');
  const chosen =
    candidates.length === 1
      ? names[0]
      : interview.ask(
          questionOf(
            SHEET,
            { fr: 'Quelle feuille faut-il importer ?', en: 'Which sheet should be imported?' },
            Object.fromEntries(names.map((name) => [name, { fr: name, en: name }])),
          ),
        );
  const sheet = candidates.find((_, index) => names[index] === chosen);
  return { sheet, others: sheets.flatMap((other) => (other === sheet ? [] : other.name!)) };
}

/** The importers that can read a file, the likeliest first. A file that none can open throws a `FileError`. */
export async function importersFor(file: string, importers: Importer[]): Promise<Importer[]> {
  if ((await extensionOf(file)) === 'pdf') return importers.filter(({ pdf }) => pdf);
  const interview = interviewWith({});
  const everyKind = importers.flatMap(({ kinds }) => kinds);
  const sheets = await openSheets(file, counterFor(fitter(everyKind, interview)));
  return importers
    .map((importer) => {
      const fitFor = fitter(importer.kinds, interview);
      const whole = sheets.filter(({ headers }) => isWhole(fitFor(headers), headers));
      return {
        importer,
        known: Math.max(0, ...whole.map(({ headers }) => counterFor(fitFor)(headers))),
      };
    })
    .filter(({ known }) => known > 0)
    .sort((a, b) => b.known - a.known)
    .map(({ importer }) => importer);
}
