import type { Page } from '@playwright/test';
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

  for (const screen of screens.filter(({ from }) => from === inView.name)) {
    for (const name of screen.taps) {
      const tab = page.getByRole('tab', { name, exact: true });
      // A door's short name is also part of longer ones.
      const named = tab.or(page.getByRole('button', { name, exact: true }));
      const control =
        (await named.count()) > 0 ? named : tab.or(page.getByRole('button', { name }));
      await control.first().click();
    }
    await arrive(screen);
    await walk(page, screens, screen, arrive);
    if (!(await page.getByRole('tablist').isVisible())) await leave('back');
    // The first of two taps opened a sheet.
    if (screen.taps.length > 1) await leave('close');
  }
}
