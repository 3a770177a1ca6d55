import { chromium } from '@playwright/test';
import { driveApp } from '../../dev/driver';
import { makePdf } from '../../dev/fixtures/files';
import type { Owner } from '../../dev/fixtures/owner';
import { chromiumPath, startPreview } from '../../dev/preview';

/** A phone that has read its records, then queued an upload and noted a day with no signal. */
export async function phoneStorageOf(owner: Owner): Promise<object> {
  const preview = await startPreview();
  const browser = await chromium.launch({ executablePath: chromiumPath() });
  try {
    const page = await browser.newPage({
      baseURL: preview.url,
      locale: 'en-GB',
      timezoneId: 'Europe/Paris',
    });
    const app = driveApp(page, owner.server.url);

    await app.open('offers', owner);
    await page.getByRole('searchbox').or(page.getByRole('textbox')).first().fill('soudeur');
    await page.keyboard.press('Enter');
    await app.stored('soudeur');
    for (const [screen, kind] of Object.entries({
      work: 'contracts',
      advances: 'advances',
      leave: 'leave-requests',
      activity: 'activity-statements',
      documents: 'documents',
    })) {
      await app.open(screen);
      await app.stored((await owner.record(kind)).id);
    }
    await app.open('diary');
    await app.stored('breakMinutes');

    await app.cutOff();
    await app.button('Same as yesterday').click();
    await app.text('Draft').waitFor();
    await app.open('documents');
    const choosing = page.waitForEvent('filechooser');
    await app.button('Import, Bank details').click();
    await (
      await choosing
    ).setFiles({ name: 'rib.pdf', mimeType: 'application/pdf', buffer: await makePdf() });
    await app.stored('rib.pdf');
    return (await page.context().storageState({ indexedDB: true })).origins[0]!;
  } finally {
    await browser.close();
    await preview.stop();
  }
}
