import type { Page } from '@playwright/test';
import axe, { type Result, type RunOptions } from 'axe-core';
import { demoScenes } from '../../dev/scenes';
import { atRest, gatherVisitors, tourOf } from '../../dev/tour';
import { expect, test } from '../support/journey';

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
      expect.soft(await page.locator('body').innerText(), scene.name).not.toMatch(UNWORDED);
      for (const colorScheme of ['light', 'dark'] as const) {
        await page.emulateMedia({ colorScheme });
        await atRest(page);
        const found = await graveViolations(page, RULES[colorScheme]);
        expect.soft(found, `${scene.name} in ${colorScheme}`).toEqual([]);
      }
    });
  }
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
