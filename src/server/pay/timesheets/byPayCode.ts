import { cells, defineImport, optional, required } from '../../platform/imports';
import { HOURS_HEADERS } from './byDay';
import { extrasIn, hoursCell, refuseRepeats, WEEK_COLUMNS, WEEK_MADE_FROM } from './columns';
import { PAY_CODE_COLUMNS, payCodeOf, shareOf, studyPayCodes } from './payCodes';
import { refOf, statementsFrom, statementWriting } from './week';

/** One row for each day and pay code. */
export const byPayCode = defineImport({
  columns: {
    ...WEEK_COLUMNS,
    date: required(cells.day, 'jour', 'day'),
    ...PAY_CODE_COLUMNS,
    payCode: { ...PAY_CODE_COLUMNS.payCode, or: ['payCodeNumber'] },
    minutes: { ...optional(hoursCell, ...HOURS_HEADERS), or: ['quantity'] },
    quantity: optional(hoursCell, 'quantité', 'qté', 'nombre'),
    amountCents: optional(cells.money, 'montant'),
  },
  madeFrom: { ...WEEK_MADE_FROM, minutes: ['minutes', 'quantity'] },
  key: ['workerRef', refOf],
  study: studyPayCodes,
  fromRows(rows, meanings) {
    refuseRepeats(rows.map((row) => ({ date: row.date, payCode: payCodeOf(row) })));
    return statementsFrom(
      rows.map((row) => {
        const { workerRef, ref, assignmentRef, date, amountCents, hourlyRateCents: readRate } = row;
        const minutes = row.minutes ?? row.quantity;
        const share = shareOf({ code: payCodeOf(row), minutes, readRate, amountCents }, meanings);
        return {
          workerRef,
          ref,
          assignmentRef,
          date,
          ...share,
          extras: [...share.extras, ...extrasIn(row)],
        };
      }),
    );
  },
  ...statementWriting,
});
