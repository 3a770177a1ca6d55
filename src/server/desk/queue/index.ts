import { and, desc, eq, like } from 'drizzle-orm';
import type { Refusal } from '@shared/api/refusal';
import { commonRefusals } from '@shared/api/refusals';
import { files } from '../../identity/files/tables';
import { takeTurn } from '../../platform/db/client';
import { found } from '../../platform/db/rows';
import type { Content } from '../../platform/http/endpoint';
import { html } from '../../platform/pages/page';
import { deskPage } from '../kit/layout';
import { handOverFile, logAct } from '../kit/log';
import { deskRefusals } from '../kit/refusals';
import { withQuery, type DeskContext, type Redirect, type StaffRoute } from '../kit/route';
import { deskLog } from '../kit/tables';
import { WORDS } from '../kit/words';
import { itemCard, itemPath } from './itemCard';
import { kindNamed, readItems, type Item } from './items';
import { exportQueue, queuePage } from './queuePage';

/** The item that the address names, if it still waits. */
function namedItem(ctx: DeskContext): Promise<Item[]> {
  return readItems(ctx, kindNamed(ctx, ctx.params.kind), [ctx.params.id!]);
}

async function itemPage(ctx: DeskContext): Promise<Content> {
  const item = found(await namedItem(ctx));
  const {
    kind: { title },
    card: { fileKey, summary },
  } = item;
  await logAct(
    ctx,
    { fr: `A ouvert une demande : ${title.fr}`, en: `Opened a request: ${title.en}` },
    item.sender,
  );
  const isPhoto =
    fileKey &&
    (await ctx.db.$count(files, and(eq(files.storageKey, fileKey), like(files.mime, 'image/%'))));
  const preview = isPhoto
    ? html`<img src="${itemPath(item)}/file" alt="${ctx.say(summary)}" />`
    : null;
  return deskPage(ctx, { under: 'queue', title, body: itemCard(ctx, item, preview) });
}

async function itemFile(ctx: DeskContext): Promise<Content> {
  const { kind, card, sender } = found(await namedItem(ctx));
  if (!card.fileKey) throw commonRefusals.not_found();
  return handOverFile(ctx, card.fileKey, kind.title, sender);
}

/** The operations take the same decision twice without a word, so colleagues take turns here. */
async function decideItem(ctx: DeskContext): Promise<Redirect> {
  const { params, query, say } = ctx;
  await takeTurn(ctx.db, `desk item ${params.id!.toLowerCase()}`);
  const [item] = await namedItem(ctx);
  const choice = item?.card.choices.find(({ name }) => name === params.choice);
  if (!item || !choice || item.updatedAt !== query.shown) throw await tooLate(ctx);

  await choice.decide(ctx, ctx.typed);
  const { title } = item.kind;
  const what = {
    fr: `${title.fr} : « ${choice.label.fr} »`,
    en: `${title.en}: “${choice.label.en}”`,
  };
  await logAct(
    ctx,
    { fr: `A décidé. ${what.fr}`, en: `Decided. ${what.en}` },
    { ...item.sender, decidedId: item.id },
  );
  return {
    to: withQuery('/desk', { kind: query.kind, branch: query.branch }),
    notice: `${say(WORDS.saved)} ${say(what)}`,
  };
}

async function tooLate({ db, params, query }: DeskContext): Promise<Refusal> {
  const [decision] = await db
    .select({ email: deskLog.staffEmail, at: deskLog.at })
    .from(deskLog)
    .where(eq(deskLog.decidedId, params.id!))
    .orderBy(desc(deskLog.id))
    .limit(1);
  const byColleague = decision && query.shown && decision.at >= query.shown;
  return byColleague ? deskRefusals.decided_by(decision) : commonRefusals.already_decided();
}

/** Each kind of item asks for its own role as well. */
export const queueRoutes: StaffRoute[] = [
  { method: 'GET', path: '/desk', role: 'recruiter', handle: queuePage },
  { method: 'GET', path: '/desk/', role: 'recruiter', handle: () => ({ to: '/desk' }) },
  { method: 'GET', path: '/desk/queue.xlsx', role: 'recruiter', handle: exportQueue },
  { method: 'GET', path: '/desk/queue/:kind/:id', role: 'recruiter', handle: itemPage },
  { method: 'GET', path: '/desk/queue/:kind/:id/file', role: 'recruiter', handle: itemFile },
  {
    method: 'POST',
    path: '/desk/queue/:kind/:id/:choice',
    role: 'recruiter',
    handle: decideItem,
    formPage: itemPage,
  },
];
