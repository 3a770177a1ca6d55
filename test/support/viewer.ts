import type { Page } from '@playwright/test';

/** The page that draws PDFs. */
export const pdfFrame = (page: Page) =>
  page.locator('iframe').filter({ visible: true }).contentFrame();

/** Stands at the phone's lock: counts its prompts, and answers them as `accepts` says. */
export function phoneLock(page: Page) {
  const lock = { accepts: true, prompts: 0 };
  page.on('dialog', (dialog) => {
    lock.prompts += 1;
    return lock.accepts ? dialog.accept() : dialog.dismiss();
  });
  return lock;
}

/** To be run in the page. */
export function switchAppsAndBack() {
  for (const value of ['hidden', 'visible']) {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }
}
