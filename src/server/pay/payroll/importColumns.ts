import type { Translated } from '@shared/language';
import {
  cells,
  IGNORE,
  optional,
  questionOf,
  required,
  type Question,
} from '../../platform/imports';
import type { Column } from '../../platform/imports/columns';
import type { ColumnSurvey } from '../../platform/sheets/survey';
import { refIn, WORKER_COLUMNS } from '../../work/workers/importColumns';
import { salaries } from '../salaries/tables';

const MEALS_A_MONTH = 31;

function sum(offeredAs: Translated, ...aliases: string[]): Column<number | null> {
  return { ...optional(cells.money, ...aliases), offeredAs };
}

function expenseCell(cell: string, header: string): number {
  return cells.money(cell, header);
}

expenseCell.doubt = (header: string, { figure, largestCount }: ColumnSurvey): Question | null =>
  /^paniers?$/i.test(header) && figure && largestCount <= MEALS_A_MONTH
    ? questionOf(
        header,
        {
          fr: `Dans "${header}", ${figure} est-il un montant ou un nombre de repas ?`,
          en: `In "${header}", is ${figure} an amount or a number of meals?`,
        },
        {
          expensesCents: { fr: 'Un montant en euros', en: 'An amount in euros' },
          [IGNORE]: { fr: 'Un nombre : ignorer la colonne', en: 'A number: ignore the column' },
        },
      )
    : null;

export const SALARY_COLUMNS = {
  ...WORKER_COLUMNS,
  ref: optional(refIn(salaries), 'référence', 'réf', 'n° bulletin'),
  period: optional(cells.month, 'mois', 'période', 'mois de paie', 'période de paie', 'month'),
  periodFrom: { ...optional(cells.day, 'du', 'début', 'début de période', 'from'), or: ['period'] },
  periodTo: optional(cells.day, 'au', 'fin', 'fin de période', 'to'),
  minutes: required(cells.duration, 'heures', 'heures payées', 'nb heures', 'hours'),
  addedMinutes: {
    ...optional(cells.duration),
    offeredAs: {
      fr: 'Des heures payées, à ajouter aux autres',
      en: 'Paid hours, to add to the others',
    },
  },
  grossCents: {
    ...optional(cells.money, 'brut des heures', 'brut heures'),
    or: ['totalGrossCents'],
  },
  addedGrossCents: sum({
    fr: 'Le brut d’autres heures, à ajouter au brut des heures',
    en: 'The gross for other hours, to add to the gross for hours',
  }),
  totalGrossCents: optional(cells.money, 'brut', 'salaire brut', 'brut total', 'total brut'),
  premiumsCents: sum(
    {
      fr: 'Une prime, comprise dans le brut total',
      en: 'A premium or a bonus, which is in the total gross',
    },
    'primes',
    'prime',
  ),
  expensesCents: {
    ...optional(expenseCell, 'frais', 'paniers', 'panier', 'indemnités non soumises'),
    offeredAs: {
      fr: 'Des frais, hors brut (paniers, transport)',
      en: 'An expense, outside the gross (meals, travel)',
    },
  },
  ifmCents: sum(
    { fr: 'La prime de fin de mission (IFM)', en: 'The end-of-assignment allowance (IFM)' },
    'indemnité de fin de mission',
  ),
  iccpCents: sum(
    { fr: 'Les congés payés (ICCP)', en: 'The paid-leave allowance (ICCP)' },
    'congés payés',
    'icp',
  ),
  savingsCents: sum(
    { fr: 'Une somme mise en épargne (CET)', en: 'A sum moved to savings' },
    'cet',
    'épargne',
  ),
  advancesCents: sum(
    { fr: 'Des acomptes déduits', en: 'Advances deducted' },
    'acomptes',
    'acompte',
  ),
  advanceIds: optional((cell) => cell.split(/[\s,;|"[\]]+/).filter(Boolean)),
  netCents: required(cells.money, 'net à payer', 'net payé'),
  netSocialCents: optional(cells.money, 'montant net social'),
  paidOn: required(cells.day, 'date de paiement', 'payé le', 'date de virement', 'payment date'),
};
