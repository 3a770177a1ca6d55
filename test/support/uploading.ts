import type { Page } from '@playwright/test';
import { MIMES } from '@shared/platform/files/file';
import { makePdf } from '../../dev/fixtures/files';

/** Taps Import on `what`, and picks a file: a small PDF unless told otherwise. */
export async function importFile(page: Page, what: string, name = 'scan.pdf', content?: Buffer) {
  const choosing = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: `Import, ${what}` }).click();
  await (
    await choosing
  ).setFiles({
    name,
    mimeType: name.endsWith('.jpg') ? MIMES.jpg : MIMES.pdf,
    buffer: content ?? (await makePdf()),
  });
}

/** Presses the shutter, once Chromium's pretend camera shows a picture. */
export async function takePhoto(page: Page) {
  await page.waitForFunction(`document.querySelector('video')?.readyState === 4`);
  await page.getByRole('button', { name: 'Take the photo' }).click();
}
