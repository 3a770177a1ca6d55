import { enforce } from '@shared/api/refusal';
import { checkPayPeriod, payslipMonth, type SalaryInput } from '@shared/salaries/salary';
import type { WorkerRecordKey } from '@shared/workers/record';
import { checkDeductible } from '../advances/balance';
import type { Context } from '../context';
import { notify } from '../notifications/notify';
import { putWorkerRecord, type Put } from '../workers/records';
import { salaries, type SalaryRow } from './tables';

const TITLES = {
  created: { fr: 'Votre paie est prête', en: 'Your salary is ready' },
  updated: { fr: 'Votre paie a été corrigée', en: 'Your salary was corrected' },
};

export async function putSalary(
  ctx: Context,
  key: WorkerRecordKey,
  sent: SalaryInput,
): Promise<Put<SalaryRow>> {
  const { workerRef } = key;
  enforce(checkPayPeriod(sent));
  const put = await putWorkerRecord(ctx, salaries, { ...key, sent }, async () => {
    await checkDeductible(ctx, workerRef, sent.advanceIds ?? []);
    return { ...sent, period: payslipMonth(sent) };
  });
  if (put.outcome === 'unchanged') return put;

  const { id, period } = put.row;
  const { fr, en } = TITLES[put.outcome];
  await notify(
    ctx,
    { workerRef },
    {
      topic: 'pay',
      link: `salaries/${id}`,
      wording: (format) => ({
        fr: { title: fr, body: `Comparez-la à vos relevés pour ${format.month(period)}.` },
        en: { title: en, body: `Compare it with your statements for ${format.month(period)}.` },
      }),
    },
  );
  return put;
}
