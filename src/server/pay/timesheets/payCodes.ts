import { commonRefusals } from '@shared/api/refusals';
import type { StatedDay } from '@shared/pay/statements/statement';
import { plainWords } from '@shared/plainWords';
import { PREMIUM_KINDS, type Extra } from '@shared/work/wages/premiums';
import {
  cells,
  FileError,
  IGNORE,
  optional,
  questionOf,
  type Question,
  type RowOf,
  type Study,
} from '../../platform/imports';
import { EXTRA_KINDS, WEEK_COLUMNS } from './columns';

const MAX_PAY_CODES = 200;

/** It is read only where it is used: beside overtime or a sum, it often has fractions of a cent. */
function rateCell(cell: string, header: string): () => number {
  return () => cells.hourlyRate(cell, header);
}

export const PAY_CODE_COLUMNS = {
  hourlyRateCents: optional(rateCell, ...WEEK_COLUMNS.hourlyRateCents.aliases),
  payCode: optional(cells.line, 'rubrique', 'libellé rubrique', 'type d’heures'),
  payCodeNumber: optional(cells.line, 'code rubrique', 'code paie'),
};
type Coded = Partial<RowOf<typeof PAY_CODE_COLUMNS>>;

const MEANINGS = {
  hours: { fr: 'Des heures travaillées, au taux de base', en: 'Hours worked, at the base rate' },
  'raised-hours': {
    fr: 'Des heures travaillées en plus, à un taux majoré',
    en: 'More hours worked, at a raised rate',
  },
  night: { fr: 'Des heures de nuit, en plus des autres', en: 'Night hours, on top of the others' },
  'night-among': {
    fr: 'Des heures de nuit, déjà comptées dans les autres',
    en: 'Night hours, already counted in the others',
  },
  holiday: {
    fr: 'Un jour férié, payé sans être travaillé',
    en: 'A public holiday, paid and not worked',
  },
  ...EXTRA_KINDS,
  [IGNORE]: {
    fr: 'L’ignorer : ni heures travaillées, ni somme à vérifier',
    en: 'Ignore it: neither hours worked nor a sum to check',
  },
};

/** Whole labels only: "Majoration heures de nuit" pays hours that another row already counts. */
const CLEAR_CODES: [RegExp, keyof typeof MEANINGS][] = [
  [
    /^(hn|heures?|hours|((heures?|h|hrs) )?(normale?s?|travaillees?|(de )?(jour|base))|(normal|regular) hours)$/,
    'hours',
  ],
  [
    /^(hs|overtime|(heures?|h) (supp?|supplementaires?|complementaires?))( a)?( ?\d+)?$/,
    'raised-hours',
  ],
  [/^((heures?|h) (de |du )?dimanche|(heures?|jour) feriee?s? travaillee?s?)$/, 'raised-hours'],
  [/^(((heures?|h) (de )?)?nuit|night hours)$/, 'night'],
  [/^(jf|((heures?|jours?) )?feriee?s?( (chomee?s?|payee?s?|non travaillee?s?))?)$/, 'holiday'],
  [/^(sous )?total\b/, IGNORE],
];

/** What each of a file's pay codes stands for. */
export type Meanings = Map<string, string | undefined>;

export function payCodeOf({ payCode, payCodeNumber }: Coded): string | null {
  return payCode ?? payCodeNumber ?? null;
}

export async function studyPayCodes({ rows, interview }: Study<Coded>): Promise<Meanings> {
  const meanings: Meanings = new Map();
  for await (const row of rows) {
    const code = payCodeOf(row);
    if (code === null || meanings.has(code)) continue;
    if (meanings.size === MAX_PAY_CODES) {
      throw new FileError({
        fr: `Le fichier a plus de ${MAX_PAY_CODES} rubriques différentes.`,
        en: `The file has over ${MAX_PAY_CODES} different pay codes.`,
      });
    }
    const question = questionAbout(code);
    const clear = CLEAR_CODES.find(([words]) => words.test(plainWords(code)))?.[1];
    meanings.set(code, clear && !interview.answerTo(question.id) ? clear : interview.ask(question));
  }
  return meanings;
}

function questionAbout(code: string): Question {
  const text = {
    fr: `Que compte la rubrique "${code}" ?`,
    en: `What does the pay code "${code}" count?`,
  };
  return questionOf(`code:${code}`, text, MEANINGS);
}

interface Figures {
  code: string | null;
  /** For a sum, the quantity, read as if it were hours. */
  minutes: number | null;
  readRate: (() => number) | null;
  amountCents?: number | null;
}

/** What a row's figures bring to their day. A row with no code holds plain hours. */
export function shareOf(
  { code, minutes, readRate, amountCents }: Figures,
  meanings: Meanings,
): Partial<Omit<StatedDay, 'date'>> & { extras: Extra[] } {
  const meaning = code === null ? 'hours' : meanings.get(code);
  const kind = PREMIUM_KINDS.find((one) => one === meaning);
  if (kind) {
    const cents =
      amountCents ??
      (minutes !== null && readRate ? Math.round((minutes * readRate()) / 60) : null);
    if (cents === null) throw commonRefusals.required().at('amountCents');
    return { extras: [{ label: code!, kind, cents }] };
  }
  if (meaning === IGNORE || (meaning === 'holiday' && minutes === null)) return { extras: [] };
  if (minutes === null) throw commonRefusals.required().at('minutes');
  return {
    minutes: meaning === 'holiday' || meaning === 'night-among' ? 0 : minutes,
    nightMinutes: meaning === 'night' || meaning === 'night-among' ? minutes : 0,
    holidayMinutes: meaning === 'holiday' ? minutes : 0,
    // Jalon works out raised rates itself, from the base one.
    rateCents: meaning === 'hours' ? readRate?.() : null,
    extras: [],
  };
}
