import { findingsOf } from '@shared/pay/check/findings';
import type { WorkerRecordKey } from '@shared/work/workers/record';
import type { Context } from '../../platform/context';
import { only } from '../../platform/db/rows';
import type { Warning } from '../../platform/imports';
import { hasKey } from '../../work/workers/records';
import { salaryChecks } from '../check/account';
import { salaries } from '../salaries/tables';

/** What the worker would be told is missing from that salary, in the same words. */
export async function shortfallsOf(ctx: Context, key: WorkerRecordKey): Promise<Warning[]> {
  const { id, workerRef, period } = only(
    await ctx.db.select().from(salaries).where(hasKey(salaries, key)),
  );
  const check = (await salaryChecks(ctx, workerRef)).get(id);
  if (check?.verdict !== 'short') return [];
  const text: Warning['text'] = (format) => {
    const [amount, month] = [format.exactMoney(check.shortfallCents), format.month(period)];
    const why = findingsOf(check, format)
      .filter(({ answer }) => answer === 'missing')
      .map((finding) => finding.text)
      .join(' ');
    return {
      fr: `${workerRef} verrait un manque de ${amount} pour ${month}. ${why}`,
      en: `${workerRef} would be shown a shortfall of ${amount} for ${month}. ${why}`,
    };
  };
  return [{ code: 'shortfall', workerRef, cents: check.shortfallCents, text }];
}
