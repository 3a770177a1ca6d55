import { centsOf } from '../../work/wages/calculation';
import { EXTRA_LINES, type ExtraLine } from '../salaries/payLines';
import { onLine, type Entry } from './entries';
import { STRAIN } from './fit';
import type { Wait } from './habits';
import { roundingCents } from './rounding';
import type { PayRun } from './runs';

/** What a run's own days earned on a line, less what it paid. Either salary of a cut week may pay its sums. */
export interface ExtrasGap {
  line: ExtraLine;
  least: number;
  most: number;
}

/** `own` fall due with the run unless they wait, and `next` with the one after it. */
export function extrasGapsOf(
  run: PayRun,
  own: readonly Entry[],
  next: readonly Entry[],
): ExtrasGap[] {
  const unsure = own.filter(
    ({ payableFrom, dueOn, restsOnHoliday }) =>
      restsOnHoliday || (payableFrom < run.from && dueOn >= run.from),
  );
  const ahead = next.filter(({ payableFrom }) => payableFrom <= run.to);
  const tolerance = roundingCents(run.paid.minutes);
  return EXTRA_LINES.map((line) => {
    const gap = centsOf(onLine(own, line)) - run.paid[line];
    return {
      line,
      least: gap - centsOf(onLine(unsure, line)) - tolerance,
      most: gap + centsOf(onLine(ahead, line)) + tolerance,
    };
  });
}

/** Premiums and expenses go with their hours, so they tell whether a week waited. */
export function strainOfExtras(
  gaps: readonly ExtrasGap[],
  [waited, waits]: [Wait | undefined, Wait],
  hoursAreShort: boolean,
): number {
  const strains = gaps.map(({ line, least, most }) => {
    const moved =
      centsOf(onLine(waited?.entries ?? [], line)) - centsOf(onLine(waits.entries, line));
    if (least + moved > 0) return hoursAreShort ? STRAIN.extrasShortToo : STRAIN.extrasShortAlone;
    return most + moved < 0 ? STRAIN.extrasOver : 0;
  });
  return Math.max(...strains);
}
