import type { Page } from '@playwright/test';
import axe, { type Result, type RunOptions } from 'axe-core';
import { cvRoutes } from '@shared/hiring/cvs/routes';
import { deskTour, deskWindow } from '../../dev/deskTour';
import { driveApp } from '../../dev/driver';
import { workerOnAssignment } from '../../dev/fixtures/pay';
import { demoScenes } from '../../dev/scenes';
import { atRest, gatherVisitors, tourOf } from '../../dev/tour';
import { expect, test } from '../support/journey';
import { takePhoto } from '../support/uploading';

/** A theme changes nothing but colours. */
const RULES: Record<'light' | 'dark', RunOptions> = {
  light: {},
  dark: { runOnly: ['color-contrast', 'link-in-text-block'] },
};

/** A blank left unfilled, a missing value, an ISO date or an id. */
const UNWORDED = /\{\{|\b(undefined|null|NaN)\b|\d{4}-\d\d-\d\d|[\da-f]{8}-[\da-f]{4}-/;

async function graveViolations(page: Page, rules: RunOptions) {
  if (await page.evaluate('!window.axe')) await page.evaluate(axe.source);
  const options = JSON.stringify({ ...rules, resultTypes: ['violations'], iframes: false });
  const violations = await page.evaluate<Result[]>(
    `axe.run(${options}).then(({ violations }) => violations)`,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

async function inspect(page: Page, name: string) {
  expect.soft(await page.locator('body').innerText(), name).not.toMatch(UNWORDED);
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await atRest(page);
    const found = await graveViolations(page, RULES[colorScheme]);
    expect.soft(found, `${name} in ${colorScheme}`).toEqual([]);
  }
}

test('no screen or sheet has a serious axe violation, a console error or a raw value', async ({
  app,
  clock,
  page,
  server,
}) => {
  test.setTimeout(600_000);
  await clock.set('2026-11-19T11:00:00.000Z');
  const visitors = await gatherVisitors(server);
  const show = tourOf(page, app, visitors);

  for (const scene of await demoScenes(visitors, 'en')) {
    await test.step(scene.name, async () => {
      await show(scene);
      await inspect(page, scene.name);
    });
  }
});

test('nor has any page of the desk, and none is wider than a phone', async ({
  browser,
  server,
}) => {
  test.setTimeout(300_000);
  const { admin, scenes } = await deskTour(server);
  const page = await deskWindow(browser, server, admin);
  for (const { name, show } of scenes) {
    await page.setViewportSize({ width: 1280, height: 800 });
    await show(page);
    await inspect(page, name);
    await page.setViewportSize({ width: 320, height: 800 });
    expect.soft(await page.evaluate('document.documentElement.scrollWidth'), name).toBe(320);
  }
  await page.context().close();
});

test('nor has the camera, a vault that stays locked or the update notice', async ({
  app,
  page,
  server,
}) => {
  const worker = await server.signUpWorker();
  await page.context().grantPermissions(['camera']);
  await app.open('documents', worker);
  await app.button('Take a photo, Identity').click();
  await takePhoto(page);
  await inspect(page, 'Camera');

  await app.open('vault', worker);
  await expect(app.button('Unlock')).toBeEnabled();
  await inspect(page, 'Locked vault');

  await page.evaluate(() => localStorage.setItem('dev.noLock', 'true'));
  await app.button('Unlock').click();
  await expect(app.text('Set a screen lock first')).toBeVisible();
  await inspect(page, 'No lock');

  server.ctx().settings.MINIMUM_APP_VERSION = '99.0';
  await app.open('account');
  await expect(app.text('Update Jalon to continue')).toBeVisible();
  await inspect(page, 'Update');
});

test('nor has a salary that is short', async ({ app, clock, page, server }) => {
  await clock.set('2027-01-07T18:00:00Z');
  const { worker, putStatement, putSalary } = await workerOnAssignment(server);
  await putStatement([8, 8, 8, 9.5, 7]);
  await app.open(`salaries/${(await putSalary()).id}`, worker);
  await expect(app.text('€29.50 is missing')).toBeVisible();
  await inspect(page, 'Short salary');
});

test('nor has the notice of a crash, whose button starts the app again', async ({
  page,
  server,
}) => {
  // The `app` fixture would object to the crash, which React logs.
  const app = driveApp(page, server.url);
  const list = server.url + cvRoutes.list.path;
  await page.route(list, async (route) =>
    route.fulfill({ response: await route.fetch(), json: {} }),
  );
  await app.open('cvs', await server.signUp());
  await expect(app.text('Something went wrong')).toBeVisible();
  await inspect(page, 'Crash');

  await page.unrouteAll({ behavior: 'wait' });
  await app.button('Restart Jalon').click();
  await expect(app.text('No CV yet')).toBeVisible();
});

test('a sheet whose field takes the focus rests on the bottom edge', async ({
  app,
  page,
  server,
}) => {
  await app.open('advances', await server.signUpWorker());
  await app.button('Request an advance').click();
  await expect(page.getByRole('textbox')).toBeFocused();

  const sheet = page.getByRole('dialog');
  const bottom = () => sheet.boundingBox().then((box) => Math.round(box!.y + box!.height));
  await expect(sheet).toBeInViewport({ ratio: 1 });
  await atRest(page);
  expect(await bottom()).toBe(page.viewportSize()!.height);
});

test('a tap on the words beside a switch flips it', async ({ app, page, server }) => {
  await app.open('notification-settings', await server.signUp());
  await expect(app.role('switch', 'Job alerts')).toBeChecked();
  const words = (await app.text('Job alerts').boundingBox())!;
  await page.mouse.click(words.x + 5, words.y + 5);
  await expect(app.role('switch', 'Job alerts')).not.toBeChecked();
});
