import { desc, eq, sql } from 'drizzle-orm';
import {
  MONTHS_ASKED,
  type Formalities,
  type NetSocial,
} from '@shared/pay/formalities/formalities';
import { rightsOf } from '@shared/pay/formalities/rights';
import type { WorkerContext } from '../../identity/access/callers';
import { todayOf } from '../../identity/access/today';
import { sha256 } from '../../platform/secrets/hash';
import { readAccount } from '../check/account';
import { salaries } from '../salaries/tables';
import { currentContracts, fileKeysOf, lastPayslips } from './landlordFile';
import { wantsReminder } from './reminder';

export async function readFormalities(ctx: WorkerContext): Promise<Formalities> {
  const [payslips, contracts, netSocial, account, declarationReminder] = await Promise.all([
    lastPayslips(ctx),
    currentContracts(ctx),
    lastNetSocial(ctx),
    readAccount(ctx, ctx.workerRef),
    wantsReminder(ctx),
  ]);

  return {
    landlordFile: {
      payslipPeriods: [...new Set(payslips.map(({ period }) => period))],
      hasContract: contracts.length > 0,
      fingerprint: sha256(fileKeysOf(payslips, contracts).join()),
    },
    netSocial,
    rights: rightsOf(account, todayOf(ctx)),
    declarationReminder,
  };
}

/** A month that lacks one of its figures has none: a part of it would be declared as the whole. */
function lastNetSocial({ db, workerRef }: WorkerContext): Promise<NetSocial[]> {
  const { period, paidOn, netSocialCents } = salaries;
  return db
    .select({
      period,
      paidOn: sql`max(${paidOn})`.mapWith(paidOn),
      cents: sql<
        number | null
      >`case when every(${netSocialCents} is not null) then sum(${netSocialCents})::int end`,
    })
    .from(salaries)
    .where(eq(salaries.workerRef, workerRef))
    .groupBy(period)
    .orderBy(desc(period))
    .limit(MONTHS_ASKED);
}
