import { and, eq } from 'drizzle-orm';
import { parseOrRefuse } from '@shared/api/refusals';
import { capitalised } from '@shared/format';
import { fullName } from '@shared/identity/accounts/profile';
import { agencyVaultRoutes } from '@shared/work/vault/agencyRoutes';
import { VAULT_KIND_NAMES } from '@shared/work/vault/vaultItem';
import { workerRecordParams, type WorkerRecordKey } from '@shared/work/workers/record';
import { fileOpenings } from '../../identity/files/tables';
import { found } from '../../platform/db/rows';
import type { Content } from '../../platform/http/endpoint';
import { retractVaultItem } from '../../work/vault/retraction';
import { vaultItems, type VaultItemRow } from '../../work/vault/tables';
import { hasKey } from '../../work/workers/records';
import { readWorker } from '../../work/workers/workers';
import { form } from '../kit/forms';
import { deskPage } from '../kit/layout';
import { logAct } from '../kit/log';
import { card, dateAndTime, factRow, hint, linkButton, note, type Markup } from '../kit/parts';
import { path, workerPath, type DeskContext, type Redirect } from '../kit/route';
import { WORDS } from '../kit/words';

export function retractionPath({ workerRef, ref }: WorkerRecordKey): string {
  return path`/desk/workers/${workerRef}/vault/${ref}/retraction`;
}

export async function retractionPage(ctx: DeskContext): Promise<Content> {
  const key = parseOrRefuse(workerRecordParams, ctx.params);
  const item = found(await ctx.db.select().from(vaultItems).where(hasKey(vaultItems, key)));
  const { retraction } = item;
  const ask = form(ctx, {
    to: retractionPath(key),
    intro: hint(ctx, {
      fr: 'Le document quitte son coffre tout de suite, et la personne en est avertie.',
      en: 'The document leaves their vault at once, and they are told.',
    }),
    fields: [{ name: 'reason', label: WORDS.reason, required: true }],
    label: { fr: 'Retirer ce document', en: 'Retract this document' },
    look: 'danger',
  });

  return deskPage(ctx, {
    under: 'workers',
    title: retraction
      ? { fr: 'Document retiré', en: 'Retracted document' }
      : { fr: 'Retirer un document', en: 'Retract a document' },
    tools: linkButton(ctx, workerPath(key), WORDS.backToRecord),
    body: card(
      factRow(ctx, [
        [WORDS.name, fullName(await readWorker(ctx, key.workerRef))],
        ['Document', item.title ?? VAULT_KIND_NAMES[item.kind]],
        [WORDS.month, capitalised(ctx.format.month(item.period))],
        [{ fr: 'Retiré le', en: 'Retracted on' }, retraction && dateAndTime(ctx, retraction.at)],
        [WORDS.reason, retraction?.reason],
      ]),
      await openingNote(ctx, item),
      retraction ? null : ask,
    ),
  });
}

async function openingNote(
  ctx: DeskContext,
  { fileKey, workerRef }: VaultItemRow,
): Promise<Markup> {
  const { db, say } = ctx;
  const [opening] = await db
    .select()
    .from(fileOpenings)
    .where(and(eq(fileOpenings.storageKey, fileKey), eq(fileOpenings.workerRef, workerRef)));
  if (!opening)
    return note(
      say({ fr: 'Ce document n’a pas été ouvert.', en: 'This document has not been opened.' }),
      'good',
    );
  if (!opening.openedAt) {
    const unknown = {
      fr: 'On ne sait pas s’il a été ouvert : il a été déposé avant que Jalon ne note les ouvertures.',
      en: 'It is not known whether it was opened: it was delivered before Jalon recorded openings.',
    };
    return note(say(unknown), 'wait');
  }
  const when = dateAndTime(ctx, opening.openedAt);
  const opened = {
    fr: `Ce document a été ouvert le ${when}. Si c’est celui de quelqu’un d’autre, prévenez votre responsable des données personnelles.`,
    en: `This document was opened on ${when}. If it is someone else’s, tell whoever answers for personal data.`,
  };
  return note(say(opened), 'bad');
}

export async function retract(ctx: DeskContext): Promise<Redirect> {
  const params = parseOrRefuse(workerRecordParams, ctx.params);
  await retractVaultItem(ctx, {
    params,
    body: parseOrRefuse(agencyVaultRoutes.retract.body, ctx.typed),
  });
  await logAct(
    ctx,
    {
      fr: `A retiré du coffre le document ${params.ref}`,
      en: `Retracted document ${params.ref} from the vault`,
    },
    params,
  );
  return { to: retractionPath(params), notice: WORDS.saved };
}
