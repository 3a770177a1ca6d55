import type { Page } from '@playwright/test';
import { atRest } from '../../dev/tour';
import type { Variant } from './variants';

const LONGEST_PICTURE = 2200;

/**
 * A browser ignores the phone's font scale, so this ties each size of a text or field to a
 * variable. Icons are sized inline and stay as they are, as on a phone.
 */
const SCALABLE_TEXT = `for (const styled of [
  document.querySelectorAll('input, textarea'),
  ...[...document.styleSheets].map((sheet) => sheet.cssRules),
])
  for (const { style } of styled)
    for (const size of ['fontSize', 'lineHeight'])
      if (style?.[size]?.endsWith('px'))
        style[size] = 'calc(' + style[size] + ' * min(var(--font-scale), var(--font-cap, 9)))';`;

/** The app's `maxFontSizeMultiplier` for the tab bar, the header's title and the bars of a chart. */
const FONT_CAPS = { '[role=tablist]': 1.1, 'h1[style*=line-clamp]': 1.2, '[role=img]': 1.3 };

/** How much of the screen is scrolled out of sight. Nothing, for one that lies under a sheet. */
const HIDDEN_HEIGHT = `document.querySelector('[role=dialog]') ? 0 : Math.max(0,
  ...[...document.querySelectorAll('div')]
    .filter((div) => div.scrollHeight > div.clientHeight && getComputedStyle(div).overflowY === 'auto')
    .filter((div) => !div.closest('[aria-hidden=true]'))
    .map((div) => div.scrollHeight - div.clientHeight))`;

function scaleText(page: Page, fontScale: number): Promise<unknown> {
  const set = (selector: string, variable: string, value: number): string =>
    `for (const { style } of document.querySelectorAll('${selector}')) style.setProperty('${variable}', ${value});`;
  const caps = Object.entries(FONT_CAPS).map(([selector, cap]) => set(selector, '--font-cap', cap));
  return page.evaluate([set('html', '--font-scale', fontScale), ...caps, SCALABLE_TEXT].join('\n'));
}

/** Turns the open page into a variant and takes its picture: `whole` unrolls what scrolls. */
export async function photograph(
  page: Page,
  { colorScheme, viewport, fontScale }: Variant,
  { whole }: { whole: boolean },
): Promise<Buffer> {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(viewport);
  await atRest(page);
  await scaleText(page, fontScale);
  await atRest(page);

  const hidden = whole ? await page.evaluate<number>(HIDDEN_HEIGHT) : 0;
  if (hidden > 0) {
    const height = Math.min(viewport.height + hidden, LONGEST_PICTURE);
    await page.setViewportSize({ ...viewport, height });
    await atRest(page);
  }
  return page.screenshot();
}
