import { chromium, type Page } from '@playwright/test';
import type { Language } from '@shared/language';
import { deskTour, deskWindow } from '../../dev/deskTour';
import { chromiumPath } from '../../dev/preview';
import { startTestServer } from '../../dev/testServer';

/** Brings each page of the desk on screen, in each of these languages. */
export async function visitDesk(
  languages: readonly Language[],
  onScene: (page: Page, name: string, language: Language) => Promise<void>,
): Promise<void> {
  const server = await startTestServer();
  const browser = await chromium.launch({ executablePath: chromiumPath() });
  try {
    const { admin, scenes } = await deskTour(server);
    for (const language of languages) {
      const page = await deskWindow(browser, server, admin);
      await page.goto(`/desk?lang=${language}`);
      for (const { name, show } of scenes) {
        await show(page);
        await onScene(page, name, language);
      }
    }
  } finally {
    await browser.close();
    await server.stop();
  }
}
