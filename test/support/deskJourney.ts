import type { Page } from '@playwright/test';
import { addStaff } from '@server/identity/staff/staff';
import { deskWindow } from '../../dev/deskTour';
import { STAFF_LOGINS } from '../../dev/logins';
import { test as base, expect } from './workerJourney';

/** An admin's laptop, beside the worker's phone. It comes after the worker, who sets the clock. */
export const test = base.extend<{ desk: Page }>({
  async desk({ browser, server, worker: _ }, use) {
    const email = STAFF_LOGINS.admin;
    await addStaff(server.ctx(), { email, role: 'admin' });
    const desk = await deskWindow(browser, server);
    await desk.goto('/desk');
    await fill(desk, { 'E-mail address': email }, 'Send me a code');
    await fill(desk, { '6-digit code': await server.nextCode(email) }, 'Sign in');
    await expect(desk.getByText('Nothing is waiting in this list.')).toBeVisible();
    await use(desk);
    await desk.context().close();
  },
});

export const follow = (desk: Page, name: string) =>
  desk.getByRole('link', { name, exact: true }).click();
export const press = (desk: Page, name: string) =>
  desk.getByRole('button', { name, exact: true }).click();

export async function fill(desk: Page, values: Record<string, string>, button: string) {
  for (const [label, value] of Object.entries(values)) {
    await desk.getByLabel(label, { exact: true }).filter({ visible: true }).fill(value);
  }
  await press(desk, button);
}

/** Decides the one item that waits: in one click or, where the choice asks something, in two. */
export async function decide(desk: Page, shows: RegExp, choice: string, typed?: string) {
  await follow(desk, 'To do');
  await expect(desk.getByRole('article')).toContainText(shows);
  if (typed !== undefined) {
    await press(desk, `${choice}…`);
    await desk.keyboard.type(typed);
  }
  await press(desk, choice);
  await expect(desk.getByText('Nothing is waiting in this list.')).toBeVisible();
}

export async function fileOfItem(desk: Page) {
  await follow(desk, 'To do');
  const [download] = await Promise.all([
    desk.waitForEvent('download'),
    follow(desk, 'Open the file'),
  ]);
  return download.suggestedFilename();
}

export { expect };
