import type { Translated } from '@shared/language';
import { statementRefusals } from '@shared/pay/statements/refusals';
import { plainWords } from '@shared/plainWords';
import type { Day } from '@shared/time';
import { extraSchema, type Extra, type PremiumKind } from '@shared/work/wages/premiums';
import { cells, optional, required, type Interview } from '../../platform/imports';
import type { Column } from '../../platform/imports/columns';
import { assignments } from '../../work/assignments/tables';
import { ASSIGNMENT_HEADERS, refIn, WORKER_COLUMNS } from '../../work/workers/importColumns';
import { statements } from '../statements/tables';

const HOLIDAY_MARKS = ['jf', 'j f', 'f', 'ferie', 'jour ferie'];

/** Hours, where a holiday's mark is none worked. */
export function hoursCell(cell: string, header: string, interview?: Interview): number {
  return HOLIDAY_MARKS.includes(plainWords(cell)) ? 0 : cells.duration(cell, header, interview);
}
hoursCell.doubt = cells.duration.doubt;

export const EXTRA_KINDS: Record<PremiumKind, Translated> = {
  premium: { fr: 'Une prime, en euros (nuit, équipe)', en: 'A premium, in euros (night, team)' },
  bonus: {
    fr: 'Un 13e mois ou une prime de vacances, en euros',
    en: 'A bonus, in euros (13th month, holiday bonus)',
  },
  expense: {
    fr: 'Des frais, en euros (paniers, transport)',
    en: 'An expense, in euros (meals, travel)',
  },
};

/** The worker sees the sum under its header. */
function extraColumn(kind: PremiumKind): Column<Extra[] | null> {
  const read = (cell: string, header: string): Extra[] => [
    {
      label: header.replace(/\s?\((en )?(€|eur(os?)?)\)$/i, ''),
      kind,
      cents: cells.money(cell, header),
    },
  ];
  return { ...optional(read), offeredAs: EXTRA_KINDS[kind] };
}

const extrasCell = cells.list<Extra>(
  (item) =>
    cells.reject(
      item,
      cells.isNot(
        { fr: 'une liste JSON', en: 'a JSON list' },
        '[{"label": "Panier", "kind": "expense", "cents": 700}]',
      ),
    ),
  extraSchema,
);

/** What every layout of hours has. */
export const WEEK_COLUMNS = {
  ...WORKER_COLUMNS,
  ref: optional(refIn(statements), 'référence', 'relevé', 'statement'),
  assignmentRef: required(refIn(assignments), ...ASSIGNMENT_HEADERS),
  hourlyRateCents: optional(cells.hourlyRate, 'taux horaire', 'taux', 'rate', 'rateCents'),
  premium: extraColumn('premium'),
  bonus: extraColumn('bonus'),
  expense: extraColumn('expense'),
  extras: optional(extrasCell),
};

export const WEEK_MADE_FROM = {
  rateCents: ['hourlyRateCents'],
  extras: [...Object.keys(EXTRA_KINDS), 'amountCents'],
};

export function extrasIn({
  premium,
  bonus,
  expense,
  extras,
}: Record<PremiumKind | 'extras', Extra[] | null>): Extra[] {
  return [premium, bonus, expense, extras].flatMap((sums) => sums ?? []);
}

/** Rows of different pay codes add up, but the same row twice is more likely a slip. */
export function refuseRepeats(rows: { date: Day; payCode?: string | null }[]): void {
  const met = new Set<string>();
  for (const { date, payCode } of rows) {
    if (met.has(`${date} ${payCode}`)) throw statementRefusals.day_repeated({ date });
    met.add(`${date} ${payCode}`);
  }
}
