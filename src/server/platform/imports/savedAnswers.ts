import { and, eq } from 'drizzle-orm';
import type { Context } from '../context';
import { sha256 } from '../secrets/hash';
import { isNameless } from '../sheets/rows';
import { plainId, type Answers } from './questions';
import { importAnswers } from './tables';

/** Files that one importer reads, with the same headers in any order. */
interface LikeFiles {
  importer: string;
  headersHash: string;
}

export function filesLike(importer: string, headers: string[]): LikeFiles {
  const named = headers.filter((header) => !isNameless(header));
  return { importer, headersHash: sha256(JSON.stringify(named.map(plainId).sort())) };
}

/** What was said before of such files, with what is said now on top. */
export async function answersFor(
  { db }: Context,
  { importer, headersHash }: LikeFiles,
  given: Answers,
): Promise<Answers> {
  const [saved] = await db
    .select()
    .from(importAnswers)
    .where(and(eq(importAnswers.importer, importer), eq(importAnswers.headersHash, headersHash)));
  const all = [...Object.entries(saved?.answers ?? {}), ...Object.entries(given)];
  return Object.fromEntries(new Map(all.map((answer) => [plainId(answer[0]), answer])).values());
}

export async function saveAnswers(
  { db }: Context,
  files: LikeFiles,
  answers: Answers,
): Promise<void> {
  await db
    .insert(importAnswers)
    .values({ ...files, answers })
    .onConflictDoUpdate({
      target: [importAnswers.importer, importAnswers.headersHash],
      set: { answers },
    });
}
