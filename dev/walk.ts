import type { Locator, Page } from '@playwright/test';
import { LANGUAGES } from '@shared/language';
import type { DemoScreen } from './screens';
import { textsIn } from './texts';

/**
 * Taps its way from the screen in view to every one of `screens` that it leads to. `arrive` is
 * called after the last tap, and waits for the screen.
 */
export async function walk(
  page: Page,
  screens: DemoScreen[],
  inView: DemoScreen,
  arrive: (screen: DemoScreen) => Promise<unknown>,
): Promise<void> {
  function leave(way: 'back' | 'close'): Promise<void> {
    const words = LANGUAGES.map((language) => textsIn(language).common[way]);
    const label = new RegExp(`^(${words.join('|')})$`);
    return page.getByLabel(label).filter({ visible: true }).click();
  }

  async function controlNamed(name: string): Promise<Locator> {
    const exactly = (role: 'tab' | 'radio' | 'button'): Locator =>
      page.getByRole(role, { name, exact: true });
    // A door's short name is also part of longer ones.
    const named = exactly('tab').or(exactly('radio')).or(exactly('button'));
    return (
      (await named.count()) > 0 ? named : named.or(page.getByRole('button', { name }))
    ).first();
  }

  for (const screen of screens.filter(({ from }) => from === inView.name)) {
    const roles: (string | null)[] = [];
    for (const name of screen.taps) {
      const control = await controlNamed(name);
      roles.push(await control.getAttribute('role'));
      await control.click();
    }
    await arrive(screen);
    await walk(page, screens, screen, arrive);
    if (!(await page.getByRole('tablist').isVisible())) await leave('back');
    // The first of two taps opened a sheet, unless it chose a view.
    if (roles.length > 1 && roles[0] !== 'radio') await leave('close');
  }
}
