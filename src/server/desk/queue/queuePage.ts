import type { QueueKind } from '../../identity/queue/kind';
import type { Content } from '../../platform/http/endpoint';
import { html } from '../../platform/pages/page';
import { branchField } from '../kit/branches';
import { exportButton, exportList, shownSlice } from '../kit/excel';
import { filters } from '../kit/forms';
import { deskPage, MENU } from '../kit/layout';
import { chip, dateAndTime, emptyState, type Markup } from '../kit/parts';
import { here, type DeskContext } from '../kit/route';
import { pager, type Column } from '../kit/table';
import { WORDS } from '../kit/words';
import { itemCard } from './itemCard';
import { countWaiting, kindsOpenTo, maxCounted, readQueue, type Item } from './items';

const NOTHING_WAITS = {
  fr: 'Rien n’attend dans cette liste. Ce que les candidats et les intérimaires envoient depuis l’application arrive ici.',
  en: 'Nothing is waiting in this list. What candidates and workers send from the app arrives here.',
};

export async function queuePage(ctx: DeskContext): Promise<Content> {
  const [page, counts, branch] = await Promise.all([
    readQueue(ctx, shownSlice(ctx, 25)),
    countWaiting(ctx),
    branchField(ctx),
  ]);
  return deskPage(ctx, {
    under: 'queue',
    tools: exportButton(ctx, '/desk/queue.xlsx'),
    body: [
      filters(ctx, [branch], { kind: ctx.query.kind }),
      kindChips(ctx, counts),
      page.items.length > 0
        ? page.items.map((item) => itemCard(ctx, item))
        : emptyState(ctx, NOTHING_WAITS),
      pager(ctx, page),
    ],
  });
}

function kindChips(ctx: DeskContext, counts: Map<string, number>): Markup {
  const { say, query } = ctx;
  const most = maxCounted(ctx);
  const chipTo = (kind: string | undefined, label: string): Markup =>
    chip(here(ctx, { kind, cursor: undefined }), label, kind === query.kind);
  function chipOf({ name, title }: QueueKind): Markup {
    const count = counts.get(name) ?? 0;
    return chipTo(name, `${say(title)} · ${count > most ? `${most}+` : count}`);
  }
  const kinds = kindsOpenTo(ctx).filter(({ name }) => counts.get(name) || name === query.kind);
  const followUps = kinds.filter(({ rank }) => rank === 'followUp');

  return html`<nav
    class="row rail"
    aria-label="${say({ fr: 'Types de demande', en: 'Kinds of request' })}"
  >
    ${chipTo(undefined, say({ fr: 'Tout', en: 'All' }))}
    ${kinds.filter((kind) => !followUps.includes(kind)).map(chipOf)}
    ${followUps.length > 0 ? html`<span class="muted">${say({ fr: 'À suivre :', en: 'To follow up:' })}</span>` : null}
    ${followUps.map(chipOf)}
  </nav>`;
}

export function exportQueue(ctx: DeskContext): Promise<Content> {
  const { say } = ctx;
  const columns: Column<Item>[] = [
    ['Type', ({ kind }) => kind.title],
    [WORDS.name, ({ sender }) => sender.name],
    [WORDS.workerRef, ({ sender }) => sender.workerRef],
    [WORDS.branch, ({ sender }) => sender.branch],
    [WORDS.sentOn, ({ since }) => dateAndTime(ctx, since)],
    [{ fr: 'Demande', en: 'Request' }, ({ card }) => card.summary],
    [
      { fr: 'Détails', en: 'Details' },
      ({ card: { facts = [] } }) =>
        facts
          .flatMap(([label, value]) => (value ? `${say(label)} · ${say(value)}` : []))
          .join('\n'),
    ],
  ];
  return exportList(ctx, MENU.queue.title, columns, readQueue);
}
