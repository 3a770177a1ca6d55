import { sql } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import type { PageText } from '../../platform/pdf/pageText';
import { holdsNames, withoutZeros } from '../workers/droppedZeros';
import { workers } from '../workers/tables';
import { printedRefs } from './printedRefs';

const MAX_LEADING_ZEROS = 10;

/** The people whose references are printed on a page. */
export interface Named {
  workers: string[];
  /** References that are no worker's, or that only match one but for their leading zeros. */
  others: { printed: string; like: string[] }[];
}

/** `expected` is a worker's reference. A page that prints no other costs no query. */
export async function namedOn({ db }: Context, page: PageText, expected?: string): Promise<Named> {
  const printed = printedRefs(page);
  if (printed.every(({ ref }) => ref === expected)) {
    return { workers: printed.slice(0, 1).map(({ ref }) => ref), others: [] };
  }
  const spellings = printed.flatMap(({ ref, longer }) => [longer, ref, ...paddings(ref)]);
  const known = await db
    .select()
    .from(workers)
    .where(sql`${workers.workerRef} = any(${sql.param(spellings)})`);

  const named: Named = { workers: [], others: [] };
  for (const { ref, longer } of printed) {
    const exact = [longer, ref].find((one) => known.some(({ workerRef }) => workerRef === one));
    const like = known.filter(({ workerRef }) => paddings(ref).includes(workerRef));
    const workerRef =
      exact ?? (like.length === 1 && holdsNames(page.text, like[0]!) && like[0]!.workerRef);
    if (workerRef) named.workers = [...new Set([...named.workers, workerRef])];
    else if (/\d/.test(ref))
      named.others.push({ printed: ref, like: like.map((one) => one.workerRef) });
  }
  return named;
}

/** A number with any count of leading zeros. */
function paddings(ref: string): string[] {
  if (!/^\d+$/.test(ref)) return [];
  return Array.from(
    { length: MAX_LEADING_ZEROS },
    (_, zeros) => '0'.repeat(zeros) + withoutZeros(ref),
  );
}
