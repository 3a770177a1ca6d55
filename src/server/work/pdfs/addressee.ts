import { and, eq, ne } from 'drizzle-orm';
import { fileRefusals } from '@shared/platform/files/refusals';
import { vaultRefusals } from '@shared/work/vault/refusals';
import { files } from '../../identity/files/tables';
import type { Context } from '../../platform/context';
import { takeTurn } from '../../platform/db/client';
import { prepared } from '../../platform/db/prepared';
import { holdsNames } from '../workers/droppedZeros';
import { lockWorker } from '../workers/records';
import { workers } from '../workers/tables';
import type { AgencyPdf } from './agencyPdf';
import { namedOn } from './named';
import { REF_LABEL } from './printedRefs';

const otherHolder = prepared(['sha256', 'workerRef'], (db, { sha256, workerRef }) =>
  db
    .select({
      workerRef: workers.workerRef,
      firstName: workers.firstName,
      lastName: workers.lastName,
    })
    .from(files)
    .innerJoin(workers, eq(workers.workerRef, files.workerRef))
    .where(
      and(eq(files.sha256, sha256), eq(files.purpose, 'agency'), ne(files.workerRef, workerRef)),
    )
    .limit(1),
);

interface Addressee {
  workerRef: string;
  /** The input that named the PDF. */
  field: string;
  /** Other papers may be the same for everyone: a site's rules, a blank form. */
  isPayslip: boolean;
}

/** Every PDF passes here on its way to a worker, whether it comes by the API or in an import. */
export async function refuseAnothersPdf(
  ctx: Context,
  pdf: AgencyPdf,
  { workerRef, field, isPayslip }: Addressee,
): Promise<void> {
  const pages = await ctx.pdf.readPages({ content: await pdf.read(), label: REF_LABEL });
  if (typeof pages === 'string') throw fileRefusals[pages]().at(field);
  await takeTurn(ctx.db, `pdf ${pdf.sha256}`);
  const [holder] = await otherHolder(ctx.db, { sha256: pdf.sha256, workerRef });
  if (
    holder &&
    (isPayslip || namesOnly(pages[0]?.text ?? '', holder, await lockWorker(ctx, workerRef)))
  ) {
    throw vaultRefusals.pdf_held_by_another({ workerRef, other: holder.workerRef }).at(field);
  }
  for (const page of pages) {
    const named = await namedOn(ctx, page, workerRef);
    const refs = [...named.workers, ...named.others.flatMap(({ like }) => like)];
    if (refs[0] && !refs.includes(workerRef)) {
      throw vaultRefusals.pdf_names_another({ workerRef, other: refs[0] }).at(field);
    }
  }
}

type Person = Record<'firstName' | 'lastName', string>;

function namesOnly(text: string, one: Person, other: Person): boolean {
  return holdsNames(text, one) && !holdsNames(text, other);
}
