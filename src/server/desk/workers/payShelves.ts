import { isNull } from 'drizzle-orm';
import { capitalised } from '@shared/format';
import type { Withdrawal } from '@shared/pay/withdrawals/withdrawal';
import { VAULT_KIND_NAMES, vaultFileName } from '@shared/work/vault/vaultItem';
import { advances } from '../../pay/advances/tables';
import { allowances } from '../../pay/allowances/tables';
import { salaries } from '../../pay/salaries/tables';
import { movements } from '../../pay/savings/tables';
import { withdrawals } from '../../pay/withdrawals/tables';
import { vaultItems } from '../../work/vault/tables';
import { linkButton } from '../kit/parts';
import type { DeskContext } from '../kit/route';
import { ADVANCE_STANDINGS, ALLOWANCE_STANDINGS } from '../kit/standings';
import type { Column } from '../kit/table';
import { WORDS } from '../kit/words';
import { retractionPath } from './retraction';
import { defineShelf } from './shelf';

/** An advance has every field that a withdrawal has. */
function requestColumns({ format }: DeskContext): Column<Withdrawal>[] {
  return [
    [{ fr: 'Demandé le', en: 'Requested on' }, ({ createdAt }) => format.date(createdAt)],
    [WORDS.amount, ({ amountCents }) => format.exactMoney(amountCents)],
    [WORDS.status, ({ status }) => ADVANCE_STANDINGS[status]],
    [WORDS.reason, ({ reason }) => reason],
  ];
}

export const PAY_SHELVES = [
  defineShelf({
    name: 'vault',
    title: { fr: 'Bulletins de paie et attestations', en: 'Payslips and certificates' },
    role: 'payroll',
    table: vaultItems,
    owner: ['workerRef', vaultItems.workerRef],
    latestBy: vaultItems.period,
    only: isNull(vaultItems.contractId),
    columns: ({ format }) => [
      [WORDS.month, ({ period }) => capitalised(format.month(period))],
      ['Document', ({ title, kind }) => title ?? VAULT_KIND_NAMES[kind]],
      [WORDS.sentOn, ({ createdAt }) => format.date(createdAt)],
      [
        WORDS.status,
        ({ retraction }) =>
          retraction
            ? [{ fr: 'Retiré', en: 'Retracted' }, 'bad']
            : [{ fr: 'Déposé', en: 'Delivered' }, 'good'],
      ],
    ],
    file: (item) => ({
      key: item.fileKey,
      name: { fr: vaultFileName(item, 'fr'), en: vaultFileName(item, 'en') },
    }),
    actions: (ctx, item) =>
      linkButton(
        ctx,
        retractionPath(item),
        item.retraction
          ? { fr: 'Voir le retrait', en: 'See the retraction' }
          : { fr: 'Retirer…', en: 'Retract…' },
      ),
  }),
  defineShelf({
    name: 'salaries',
    title: { fr: 'Paies', en: 'Salaries' },
    role: 'payroll',
    table: salaries,
    owner: ['workerRef', salaries.workerRef],
    latestBy: salaries.periodTo,
    columns: ({ format }) => [
      [
        { fr: 'Période', en: 'Period' },
        ({ periodFrom, periodTo }) => format.range({ from: periodFrom, to: periodTo }),
      ],
      [WORDS.hours, ({ minutes }) => format.duration(minutes)],
      ['Net', ({ netCents }) => format.exactMoney(netCents)],
      [{ fr: 'Versée le', en: 'Paid on' }, ({ paidOn }) => format.date(paidOn)],
    ],
  }),
  defineShelf({
    name: 'advances',
    title: { fr: 'Acomptes', en: 'Advances' },
    role: 'payroll',
    table: advances,
    owner: ['workerRef', advances.workerRef],
    latestBy: advances.createdAt,
    columns: requestColumns,
  }),
  defineShelf({
    name: 'savings-withdrawals',
    title: { fr: 'Retraits d’épargne', en: 'Savings withdrawals' },
    role: 'payroll',
    table: withdrawals,
    owner: ['workerRef', withdrawals.workerRef],
    latestBy: withdrawals.createdAt,
    columns: requestColumns,
  }),
  defineShelf({
    name: 'allowances',
    title: { fr: 'Primes de fin de mission (IFM)', en: 'End-of-assignment allowances' },
    role: 'payroll',
    table: allowances,
    owner: ['workerRef', allowances.workerRef],
    latestBy: allowances.createdAt,
    columns: ({ format }) => [
      [WORDS.sentOn, ({ createdAt }) => format.date(createdAt)],
      [WORDS.amount, ({ amountCents }) => format.exactMoney(amountCents)],
      [{ fr: 'Choix', en: 'Choice' }, ({ choice }) => ALLOWANCE_STANDINGS[choice]],
    ],
  }),
  defineShelf({
    name: 'savings',
    title: { fr: 'Épargne (CET)', en: 'Time savings' },
    role: 'payroll',
    table: movements,
    owner: ['workerRef', movements.workerRef],
    latestBy: movements.date,
    columns: ({ format }) => [
      ['Date', ({ date }) => format.date(date)],
      [{ fr: 'Mouvement', en: 'Movement' }, ({ label }) => label],
      [WORDS.amount, ({ amountCents }) => format.exactMoney(amountCents)],
    ],
  }),
];
