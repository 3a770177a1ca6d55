import { beforeEach, describe, expect, test } from 'vitest';
import { agencyAdvanceRoutes } from '@shared/pay/advances/agencyRoutes';
import { advanceRoutes } from '@shared/pay/advances/routes';
import { agencyAllowanceRoutes } from '@shared/pay/allowances/agencyRoutes';
import { allowanceRoutes } from '@shared/pay/allowances/routes';
import { payRoutes } from '@shared/pay/check/routes';
import { agencyAssignmentRoutes } from '@shared/work/assignments/agencyRoutes';
import { agencyWorkerRoutes } from '@shared/work/workers/agencyRoutes';
import { serverForSuite } from '../support/suite';
import { clerkOf, type Clerk } from './clerk';

const server = await serverForSuite();
let clerk: Clerk;
beforeEach(async () => {
  server.clock.set('2027-01-08T09:00:00Z');
  clerk = await clerkOf(server);
});

const HOURS_39 = [8, 8, 8, 8, 7];
const D_ALLOWANCES = { ifmCents: 18_850, iccpCents: 20_735 };
const O_ALLOWANCES = { ifmCents: 18_200, iccpCents: 20_020 };
const workD = () => clerk.work('2026-09-21', '2026-10-16', { hours: { '2026-09-28': HOURS_39 } });
const workO = (terms = {}) => clerk.work('2026-10-05', '2026-10-30', terms);
const allowancesOn = (cents: number) => ({
  ifmCents: Math.round(cents * 0.1),
  iccpCents: Math.round(cents * 0.11),
});

function offer({ workerRef, ref }: { workerRef: string; ref: string }, amountCents: number) {
  return server.agency.call(agencyAllowanceRoutes.put, {
    params: { workerRef, ref },
    body: { assignmentRef: ref, amountCents },
  });
}

async function advance(amountCents: number) {
  const { worker } = clerk;
  await server.agency.call(agencyWorkerRoutes.put, {
    params: worker,
    body: { firstName: 'Karim', lastName: 'Benali', advanceCeilingCents: amountCents },
  });
  const params = await worker.call(advanceRoutes.request, { body: { amountCents } });
  await server.agency.call(agencyAdvanceRoutes.decide, { params, body: { status: 'paid' } });
}

describe('the running account', () => {
  test('1. a shortfall is repaid in two instalments', async () => {
    await clerk.work('2026-08-03', '2026-12-31', { hours: { '2026-08-03': [9, 7, 7, 7, 7] } });
    await clerk.pay('2026-08', 147, 191_100);
    await clerk.pay('2026-09', 155, 200_200 + 1625);
    expect(await clerk.missing()).toEqual([1625, 0]);
    await clerk.pay('2026-10', 154, 200_200 + 1625);
    expect((await clerk.checks()).map(({ verdict }) => verdict)).toEqual([
      'madeUp',
      'right',
      'right',
    ]);
  });

  test('2. part of a shortfall is made up', async () => {
    await workD();
    await clerk.pay('2026-09', 49, 63_700);
    await clerk.pay('2026-10', 92, 120_900, D_ALLOWANCES);
    expect(await clerk.missing()).toEqual([3900, 0]);
  });

  test('3. days fall between two periods', async () => {
    await workD();
    await clerk.pay('2026-09', 35, 45_500, { periodTo: '2026-09-27' });
    await clerk.pay('2026-10', 85, 111_800, D_ALLOWANCES);
    expect(await clerk.missing()).toEqual([0, 31_200]);
  });

  test('4. an assignment gets no salary', async () => {
    await clerk.work('2026-11-02', '2026-11-06');
    await clerk.work('2026-12-07', '2026-12-11');
    await clerk.pay('2026-12', 35, 45_500, allowancesOn(45_500));
    expect(await clerk.missing()).toEqual([55_055]);
  });

  test('5. a payout is paid before it is due', async () => {
    const params = await offer(await clerk.work('2026-12-07', '2026-12-11'), 4550);
    await clerk.worker.call(allowanceRoutes.choose, { params, body: { choice: 'payout' } });
    await clerk.work('2027-01-11', '2027-01-15');
    await clerk.pay('2026-12', 35, 45_500, allowancesOn(45_500));
    await clerk.pay('2027-01', 35, 45_500, allowancesOn(45_500));
    expect(await clerk.missing()).toEqual([0, 0]);
  });

  test('a payout that no salary follows is missing once the next month is over', async () => {
    const params = await offer(await clerk.work('2026-11-02', '2026-11-06'), 4550);
    await clerk.pay('2026-11', 35, 45_500, { iccpCents: 5005 });
    await clerk.worker.call(allowanceRoutes.choose, { params, body: { choice: 'payout' } });
    const toCome = async () => (await clerk.worker.call(payRoutes.nextPay)).nextPay?.grossCents;

    server.clock.set('2027-02-28T22:00:00Z');
    expect([await clerk.missing(), await toCome()]).toEqual([[0], 4550]);
    server.clock.set('2027-02-28T23:00:00Z');
    expect([await clerk.missing(), await toCome()]).toEqual([[4550], undefined]);
    await clerk.pay('2027-03', 0, 0, { ifmCents: 4550 });
    expect(await clerk.missing()).toEqual([0, 0]);
  });

  test('6. an allowance that waits does not stand for the paid leave', async () => {
    await offer(
      await clerk.work('2026-10-05', '2026-10-09', { hours: { '2026-10-05': HOURS_39 } }),
      6200,
    );
    await clerk.pay('2026-10', 39, 52_000, { premiumsCents: 10_000 });
    expect(await clerk.missing()).toEqual([5720]);
    expect(await clerk.notes()).toEqual({ allowance_waiting: 6200, premiums_unchecked: 10_000 });
  });

  test.each([true, false])('7. allowances wait for the renewal (named: %s)', async (isNamed) => {
    const { ref, client } = await workO();
    await clerk.work('2026-11-02', '2026-11-06', { client, renews: isNamed ? ref : null });
    await clerk.pay('2026-10', 140, 182_000);
    expect(await clerk.missing()).toEqual([0]);
    expect(await clerk.notes()).toEqual(isNamed ? {} : { allowance_waiting: 38_220 });
    await clerk.pay('2026-11', 35, 45_500, { ifmCents: 22_750, iccpCents: 25_025 });
    expect(await clerk.missing()).toEqual([0, 0]);
    expect(await clerk.notes()).toEqual({});
  });
});

describe('real pay', () => {
  test('8. a public holiday is left out', async () => {
    await clerk.work('2026-12-21', '2026-12-31');
    await clerk.pay('2026-12', 56, 72_800, allowancesOn(72_800));
    expect(await clerk.checks()).toMatchObject([{ verdict: 'partial', shortfallCents: 0 }]);
    expect(await clerk.notes()).toEqual({ holiday_unpaid: 11_011 });
  });

  test('9. a public holiday among the hours makes no overtime', async () => {
    await clerk.work('2026-11-09', '2026-11-13', { hours: { '2026-11-09': [8, 8, 7, 8, 8] } });
    await clerk.pay('2026-11', 39, 50_700, allowancesOn(50_700));
    expect(await clerk.missing()).toEqual([0]);
    expect(await clerk.notes()).toEqual({ holiday_worked: 1573 });
  });

  test('10. a paid holiday does not hide a lower rate', async () => {
    await clerk.work('2026-12-21', '2026-12-31');
    await clerk.pay('2026-12', 63, 78_813, allowancesOn(78_813));
    expect(await clerk.missing()).toEqual([2744]);
    expect(await clerk.notes()).toEqual({});
  });

  test('11. a night premium earns allowances', async () => {
    await workO({
      premiums: [{ label: 'Nuit', kind: 'premium', per: 'nightHour', cents: 500 }],
      nightMinutes: 300,
    });
    await clerk.pay('2026-10', 140, 182_000, { ...O_ALLOWANCES, premiumsCents: 50_000 });
    expect(await clerk.missing()).toEqual([10_500]);
  });

  test('12. meals are owed, and are not gross', async () => {
    await workO({ premiums: [{ label: 'Panier', kind: 'expense', per: 'day', cents: 700 }] });
    await clerk.pay('2026-10', 140, 182_000, { ...O_ALLOWANCES, expensesCents: 12_600 });
    expect(await clerk.missing()).toEqual([1400]);
    expect(await clerk.declared('2026-10')).toEqual(['final', 140, 202_020]);
  });

  test('13. a raise sent ahead waits for its day', async () => {
    await clerk.work('2026-12-28', '2027-01-08', {
      rates: [{ from: '2027-01-01', hourlyRateCents: 1380 }],
    });
    await clerk.pay('2026-12', 28, 36_400);
    await clerk.pay('2027-01', 35, 45_500, allowancesOn(36_400 + 48_300));
    expect(await clerk.missing()).toEqual([0, 2800]);
  });

  test('14. two clients share a week', async () => {
    await clerk.work('2026-10-05', '2026-10-07', { hours: { '2026-10-05': [8, 8, 8] } });
    await clerk.work('2026-10-08', '2026-10-09', { hours: { '2026-10-05': [0, 0, 0, 8, 8] } });
    await clerk.pay('2026-10', 40, 52_000, allowancesOn(52_000));
    expect(await clerk.missing()).toEqual([0]);
    expect(await clerk.notes()).toEqual({ overtime_across: 1967 });
  });

  test('15. the rate is below the minimum wage', async () => {
    await workO({ hourlyRateCents: 1202 });
    await clerk.pay('2026-10', 140, 168_280, allowancesOn(168_280));
    expect(await clerk.missing()).toEqual([0]);
    expect(await clerk.notes()).toEqual({ below_minimum_wage: 4060 + 406 + 447 });
  });

  test('16. a CDI intérimaire gets less than its guarantee', async () => {
    await clerk.work('2026-10-05', '2026-10-16', { contractType: 'CDI_INT' });
    await clerk.pay('2026-10', 70, 91_000);
    expect(await clerk.missing()).toEqual([0]);
    expect(await clerk.notes()).toEqual({ below_guarantee: 186_706 - 91_000 });
    await clerk.pay('2026-10', 151.67, 186_702);
    expect(await clerk.notes()).toEqual({});
    await clerk.pay('2026-10', 70, 91_000, { premiumsCents: 95_702 });
    expect(await clerk.notes()).toEqual({});
  });

  test.each([
    ['client', allowancesOn(45_500), { ended_early: 165_165 }],
    ['worker', { iccpCents: 4550 }, {}],
    ['hired', { iccpCents: 4550 }, {}],
  ])('17. an assignment is cut short (by: %s)', async (by, allowances, notes) => {
    const params = await clerk.work('2026-10-05', '2026-10-09', { endAt: '2026-10-30' });
    await server.agency.call(agencyAssignmentRoutes.cancel, {
      params,
      body: { by, lastDay: '2026-10-09' },
    });
    await clerk.pay('2026-10', 35, 45_500, allowances);
    expect(await clerk.missing()).toEqual([0]);
    expect(await clerk.notes()).toEqual(notes);
    expect(await clerk.worker.call(payRoutes.earnings, { params })).toMatchObject({
      ifmCents: 0,
      ...allowances,
    });
  });

  test('18. a CDD is paid a level month', async () => {
    await clerk.work('2026-12-01', '2026-12-31', { contractType: 'CDD', endAt: '2027-03-31' });
    await clerk.pay('2026-12', 151.67, 197_171);
    expect(await clerk.checks()).toMatchObject([{ verdict: 'right' }]);
    await clerk.pay('2026-12', 151.67, 197_167 - 5000);
    expect(await clerk.missing()).toEqual([5000]);
  });
});

describe('what is to come', () => {
  test('19. the next pay is net, less the advances', async () => {
    await workO();
    await advance(80_000);
    expect((await clerk.worker.call(payRoutes.nextPay)).nextPay?.netCents).toBe(94_326);
  });

  test('20. an advance paid after pay day stays open, until a salary deducts it', async () => {
    const available = async () =>
      (await clerk.worker.call(advanceRoutes.list)).balance.availableCents;
    await clerk.pay('2027-01', 35, 45_500, { paidOn: '2027-01-05' });
    await advance(30_000);
    expect(await available()).toBe(0);
    await clerk.pay('2027-02', 35, 45_500, { advancesCents: 30_000 });
    expect(await available()).toBe(30_000);
  });
});

describe('the monthly declaration', () => {
  test('21. hours belong to the month in which they were worked', async () => {
    await workD();
    await clerk.pay('2026-09', 35, 45_500);
    expect(await clerk.declared('2026-09')).toEqual(['estimated', 59, 76_700]);
    await clerk.pay('2026-10', 109, 143_000, D_ALLOWANCES);
    expect(await clerk.declared('2026-09')).toEqual(['final', 59, 76_700]);
    expect(await clerk.declared('2026-10')).toEqual(['final', 85, 132_535]);
  });

  test('22. an assignment with no salary yet still counts', async () => {
    await clerk.work('2026-10-05', '2026-10-09');
    await clerk.work('2026-10-19', '2026-10-23');
    await clerk.pay('2026-10', 35, 45_500, allowancesOn(45_500));
    expect(await clerk.declared('2026-10')).toEqual(['estimated', 70, 101_010]);
  });

  test('23. paid leave that was paid ahead is declared once', async () => {
    await workD();
    await clerk.pay('2026-09', 59, 76_700, { iccpCents: 8437 });
    expect(await clerk.declared('2026-09')).toEqual(['final', 59, 85_137]);
    expect(await clerk.declared('2026-10')).toEqual(['estimated', 85, 124_098]);
  });

  test('24. paid leave stays in the month in which the assignment ends', async () => {
    await clerk.work('2026-09-28', '2026-09-30');
    expect(await clerk.declared('2026-09')).toEqual(['estimated', 21, 30_303]);
    await clerk.pay('2026-10', 21, 27_300, {
      ...allowancesOn(27_300),
      periodFrom: '2026-09-28',
      periodTo: '2026-10-25',
    });
    expect(await clerk.declared('2026-09')).toEqual(['final', 21, 30_303]);
    expect(await clerk.declared('2026-10')).toEqual(['final', 0, 0]);
  });
});
