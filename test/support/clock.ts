import type { Page } from '@playwright/test';
import type { MovableClock } from '../../dev/clock';

/** Runs in the page. */
function shiftDate(offset: number) {
  const { now } = Date;
  Date.now = () => now() + offset;
  globalThis.Date = new Proxy(Date, {
    construct: (target, args, subclass) =>
      Reflect.construct(target, args.length > 0 ? args : [Date.now()], subclass),
  });
}

/** Runs in the page. */
function shortenTimeouts([fromMs, toMs]: number[]) {
  globalThis.setTimeout = new Proxy(setTimeout, {
    apply: (target, _self, [action, ms, ...rest]) =>
      target(action, ms === fromMs ? toMs : ms, ...rest),
  });
}

/**
 * Time for a journey, to be set before the app opens. Playwright's own clock breaks subclasses of
 * `Date`, and with them every date in a named zone.
 */
export function journeyClock(page: Page, serverClock: MovableClock) {
  return {
    /** The server and the phone both run on from there. */
    async set(instant: string) {
      serverClock.set(instant);
      await page.addInitScript(shiftDate, Date.parse(instant) - Date.now());
    },
    /** Lets time pass while the app is open. */
    async advance(ms: number) {
      serverClock.advance(ms);
      await page.evaluate(shiftDate, ms);
    },
    shortenTimeouts: (fromMs: number, toMs: number) =>
      page.addInitScript(shortenTimeouts, [fromMs, toMs]),
  };
}
