import { and, eq, inArray, sum } from 'drizzle-orm';
import { sumMovements, type SavingsBalance } from '@shared/pay/savings/movement';
import { agencyDay } from '@shared/time';
import type { Context } from '../../platform/context';
import { only } from '../../platform/db/rows';
import { movements } from '../savings/tables';
import { withdrawals } from './tables';

/**
 * The balance at its lowest from today on. Money that is yet to come in cannot be taken out, and
 * neither can money that is already due to leave.
 */
export async function lowestBalance(
  { db, now }: Context,
  workerRef: string,
): Promise<SavingsBalance> {
  const today = agencyDay(now);
  const days = await db
    .select({
      date: movements.date,
      minutes: sum(movements.minutes).mapWith(Number),
      amountCents: sum(movements.amountCents).mapWith(Number),
    })
    .from(movements)
    .where(eq(movements.workerRef, workerRef))
    .groupBy(movements.date)
    .orderBy(movements.date);

  let balance = sumMovements(days.filter(({ date }) => date <= today));
  let lowest = balance;
  for (const day of days.filter(({ date }) => date > today)) {
    balance = sumMovements([balance, day]);
    if (balance.amountCents < lowest.amountCents) lowest = balance;
  }
  return lowest;
}

/** A request is open until it is refused, cancelled, or paid and so part of the balance. */
export async function fundsOf(
  ctx: Context,
  workerRef: string,
): Promise<{ openCents: number; availableCents: number }> {
  const isOpen = inArray(withdrawals.status, ['requested', 'approved']);
  const { cents } = only(
    await ctx.db
      .select({ cents: sum(withdrawals.amountCents) })
      .from(withdrawals)
      .where(and(eq(withdrawals.workerRef, workerRef), isOpen)),
  );
  const openCents = Number(cents);
  const balance = await lowestBalance(ctx, workerRef);
  return { openCents, availableCents: Math.max(0, balance.amountCents - openCents) };
}
