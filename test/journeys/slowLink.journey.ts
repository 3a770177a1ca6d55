import type { Page } from '@playwright/test';
import { agencyLeaveRoutes } from '@shared/work/leave/agencyRoutes';
import { leaveRoutes } from '@shared/work/leave/routes';
import { publishOffer } from '../../dev/fixtures/offers';
import { expect, test } from '../support/workerJourney';

const LEAVE = { type: 'paid', from: '2027-05-01', to: '2027-05-05' } as const;

/** The server answers these reads at once. Each answer stays on the link until it is delivered. */
async function holdReads(page: Page, path: string) {
  const held: { deliver(): Promise<void> }[] = [];
  await page.route(
    (url) => url.pathname === path,
    async (route) => {
      if (route.request().method() !== 'GET') return route.fallback();
      const response = await route.fetch();
      held.push({ deliver: () => route.fulfill({ response }) });
    },
  );
  return held;
}

test.afterEach(({ page }) => page.unrouteAll({ behavior: 'ignoreErrors' }));

test('a first read outlives the live signals, and the change that it missed follows', async ({
  app,
  page,
  server,
  worker,
}) => {
  const params = await worker.call(leaveRoutes.request, { body: LEAVE });
  const reads = await holdReads(page, leaveRoutes.list.path);
  const signals = await holdReads(page, '/v1/me');
  await app.open('leave', worker);
  await expect.poll(() => [reads.length, signals.length]).toEqual([1, 1]);
  await server.agency.call(agencyLeaveRoutes.decide, { params, body: { status: 'approved' } });
  await expect.poll(() => signals.length).toBeGreaterThan(1);

  await reads[0]!.deliver();
  await expect(app.button('Cancel, 1 – 5 May 2027')).toBeVisible();
  await expect.poll(() => reads.length).toBe(2);
  await reads[1]!.deliver();
  await expect(app.text('Approved')).toBeVisible();
});

test('a list shows a write before it has been read again', async ({ app, page, worker }) => {
  await app.open('leave', worker);
  await app.stored(leaveRoutes.list.path);
  await holdReads(page, leaveRoutes.list.path);

  await app.button('New request').click();
  await app.field('First day').fill(LEAVE.from);
  await app.field('Last day').fill(LEAVE.to);
  await app.button('Send the request').click();
  await app.button('Cancel, 1 – 5 May 2027').click();
  await app.button('Cancel the request').click();
  await expect(app.text(/^Cancelled$/)).toBeVisible();
});

test('after a long scroll, a list that opens again is fresh in one read', async ({
  app,
  page,
  server,
}) => {
  await Promise.all(Array.from({ length: 45 }, () => publishOffer(server)));
  await app.open('offers');
  await app.text('45 offers').hover();
  await expect
    .poll(async () => {
      await page.mouse.wheel(0, 3000);
      return page.evaluate("localStorage['jalon.cache']");
    })
    .toContain('"nextCursor":null');

  await publishOffer(server);
  const reads = await holdReads(page, '/v1/offers');
  await page.reload();
  await expect(app.text('45 offers')).toBeVisible();
  await expect.poll(() => reads.length).toBe(1);
  await reads[0]!.deliver();
  await expect(app.text('46 offers')).toBeVisible();
  expect(reads).toHaveLength(1);
});
