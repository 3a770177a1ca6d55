import type { Page } from '@playwright/test';
import { common } from '../mobile/src/i18n/common';
import type { DemoScreen } from './screens';

const BACK = new RegExp(`^(${common.en.back}|${common.fr.back})$`);

/**
 * Taps its way from the screen in view to every one of `screens` that it leads to. `arrive` is
 * called after the last tap, and waits for the screen.
 */
export async function tour(
  page: Page,
  screens: DemoScreen[],
  inView: DemoScreen,
  arrive: (screen: DemoScreen) => Promise<unknown>,
): Promise<void> {
  for (const screen of screens.filter(({ from }) => from === inView.name)) {
    for (const name of screen.taps) {
      const tab = page.getByRole('tab', { name, exact: true });
      await tab.or(page.getByRole('button', { name })).first().click();
    }
    await arrive(screen);
    await tour(page, screens, screen, arrive);
    const isTab = await page.getByRole('tablist').isVisible();
    if (!isTab) await page.getByLabel(BACK).filter({ visible: true }).click();
  }
}
