import { plainWords } from '@shared/plainWords';
import {
  premiumSchema,
  type Premium,
  type PremiumKind,
  type PremiumUnit,
} from '@shared/work/wages/premiums';
import { cells, optional, type RowOf } from '../../platform/imports';
import type { Column } from '../../platform/imports/columns';

const unitCell = cells.choice<PremiumUnit>({
  day: ['jour', 'j', 'jour travaillé'],
  hour: ['heure', 'h'],
  nightHour: ['heure de nuit', 'h de nuit', 'night hour'],
  sundayHour: ['heure du dimanche', 'heure de dimanche', 'sunday hour'],
  holidayHour: ['heure fériée', 'holiday hour'],
});

const kindCell = cells.choice<PremiumKind>({
  premium: ['prime'],
  bonus: ['gratification'],
  expense: ['frais'],
});

const KINDS_BY_LABEL: [RegExp, PremiumKind][] = [
  [/\b(paniers?|repas|transport|deplacements?|meals?|travel)\b/, 'expense'],
  [/\b(13 ?(e|eme|th)|treizieme|vacances|fin d annee|bonus)\b/, 'bonus'],
  [/\b(primes?|majoration|nuit|dimanche|ferie|equipe|premium|night|sunday)\b/, 'premium'],
];

const FIGURE =
  /^(?<figure>\d[\d\s.,]*?)\s?(?<sign>%|€|eur(?:os?)?)?(?:\s?(?:\/|par |per )(?<unit>.+))?$/i;
const LABELLED =
  /^(?<label>.+?)(?:\s?\((?<kind>[^()]+)\))?(?:\s?[:=]\s?|\s)(?<worth>\d[\d.,]*\s?(?:%|€|eur)[^:=]*)$/i;
const MAX_CHARACTERS = 200;

function unclear(cell: string): never {
  return cells.reject(
    cell,
    cells.isNot(
      { fr: 'une prime', en: 'a premium' },
      '"Panier (frais) : 7 €/jour"',
      '"Nuit (prime) : 25 %/heure de nuit"',
    ),
  );
}

/** "7 €/jour", "25 %". With no sign, it is in euros. */
function worthOf(cell: string, usualUnit?: PremiumUnit): Omit<Premium, 'label' | 'kind'> {
  const { figure, sign, unit } = FIGURE.exec(cell)?.groups ?? {};
  const per = unit ? unitCell(unit) : usualUnit;
  if (!figure || !per) return unclear(cell);
  return sign === '%'
    ? { per, percent: cells.decimal(figure) }
    : { per, cents: cells.money(figure, '') };
}

function premiumItem(item: string): Premium {
  const { label, kind, worth } =
    (item.length < MAX_CHARACTERS && LABELLED.exec(item)?.groups) || {};
  if (!label || !worth) return unclear(item);
  const usualKind = KINDS_BY_LABEL.find(([words]) => words.test(plainWords(label)))?.[1];
  return { label, kind: kind ? kindCell(kind) : (usualKind ?? unclear(item)), ...worthOf(worth) };
}

/** A column for one usual premium, whose cells give only its worth. */
function premiumColumn(
  label: string,
  kind: PremiumKind,
  per: PremiumUnit,
  ...aliases: string[]
): Column<Premium[] | null> {
  function read(cell: string, header: string): Premium[] {
    const sign = /[%€]|eur/i.test(cell) ? '' : /[%€]/.exec(header)?.[0];
    const worth = worthOf(cell + (sign ?? ''), per);
    if (!worth.cents && !worth.percent) return [];
    if (sign === undefined && per !== 'day') {
      cells.reject(cell, { fr: 'doit préciser € ou %', en: 'must say € or %' });
    }
    return [{ label, kind, ...worth }];
  }
  return optional(read, label.toLowerCase(), ...aliases);
}

export const PREMIUM_COLUMNS = {
  premiums: optional(cells.list(premiumItem, premiumSchema), 'primes'),
  meal: premiumColumn(
    'Panier',
    'expense',
    'day',
    'paniers',
    'panier repas',
    'prime de panier',
    'indemnité de repas',
  ),
  travel: premiumColumn('Indemnité de transport', 'expense', 'day'),
  nightPremium: premiumColumn(
    'Prime de nuit',
    'premium',
    'nightHour',
    'majoration de nuit',
    'majoration nuit',
  ),
  sundayPremium: premiumColumn(
    'Prime du dimanche',
    'premium',
    'sundayHour',
    'prime de dimanche',
    'majoration dimanche',
  ),
  holidayPremium: premiumColumn(
    'Prime de jour férié',
    'premium',
    'holidayHour',
    'majoration férié',
  ),
  thirteenthMonth: premiumColumn('13e mois', 'bonus', 'hour', '13ème mois'),
};

export function premiumsIn(row: RowOf<typeof PREMIUM_COLUMNS>): Premium[] {
  return (Object.keys(PREMIUM_COLUMNS) as (keyof typeof row)[]).flatMap((name) => row[name] ?? []);
}
