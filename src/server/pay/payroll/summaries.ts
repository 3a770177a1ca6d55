import { enforce } from '@shared/api/refusal';
import { linkTo } from '@shared/links';
import {
  checkPayPeriod,
  payslipMonth,
  salaryInputSchema,
  type SalaryInput,
} from '@shared/pay/salaries/salary';
import type { WorkerRecordKey } from '@shared/work/workers/record';
import { notify } from '../../identity/notifications/notify';
import type { Context } from '../../platform/context';
import { putWorkerRecord, type Put } from '../../work/workers/records';
import { checkDeductible } from '../advances/balance';
import { salaries, type SalaryRow } from '../salaries/tables';

const TITLES = {
  created: { fr: 'Votre paie est prête', en: 'Your salary is ready' },
  updated: { fr: 'Votre paie a été corrigée', en: 'Your salary was corrected' },
};

export async function putSalary(
  ctx: Context,
  key: WorkerRecordKey,
  input: SalaryInput,
): Promise<Put<SalaryRow>> {
  const { workerRef } = key;
  enforce(checkPayPeriod(input));
  const sent = { ...input, period: payslipMonth(input) };
  const put = await putWorkerRecord(
    ctx,
    salaries,
    { ...key, sent, schema: salaryInputSchema },
    async () => {
      await checkDeductible(ctx, workerRef, sent.advanceIds ?? []);
      return sent;
    },
  );
  if (put.outcome === 'unchanged') return put;

  const { id, period } = put.row;
  const { fr, en } = TITLES[put.outcome];
  await notify(
    ctx,
    { workerRef },
    {
      topic: 'pay',
      link: linkTo('Salary', { id }),
      wording: (format) => ({
        fr: { title: fr, body: `Comparez-la à vos relevés pour ${format.month(period)}.` },
        en: { title: en, body: `Compare it with your statements for ${format.month(period)}.` },
      }),
    },
  );
  return put;
}
