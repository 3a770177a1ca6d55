import { html, type SafeHtml } from '../../platform/pages/page';
import { action } from '../kit/forms';
import { badge, dateAndTime, factRow, linkButton, note, row, type Markup } from '../kit/parts';
import { path, personPath, withQuery, type DeskContext } from '../kit/route';
import type { Item } from './items';

export function itemPath({ kind, id }: Item): string {
  return path`/desk/queue/${kind.name}/${id}`;
}

export function itemCard(ctx: DeskContext, item: Item, preview?: Markup): SafeHtml {
  const { say, query } = ctx;
  const { kind, sender, card } = item;
  const contact = [
    sender.workerRef ?? say({ fr: 'Candidat', en: 'Candidate' }),
    sender.branch,
    sender.phone,
    sender.email,
  ];
  const choices = card.choices.map(({ name, label, fields }, index) =>
    action(ctx, {
      to: withQuery(`${itemPath(item)}/${name}`, {
        shown: item.updatedAt,
        kind: query.kind,
        branch: query.branch,
      }),
      label,
      fields,
      explain: fields && `${sender.name} · ${say(card.summary)}`,
      look: index === 0 ? 'primary' : 'plain',
    }),
  );

  return html`<article class="card">
    <div class="row spread">
      ${row(kind.rank === 'urgent' ? badge('Urgent', 'bad') : null, badge(say(kind.title)))}
      <a class="muted" href="${itemPath(item)}">${dateAndTime(ctx, item.since)}</a>
    </div>
    <div>
      <h2><a href="${personPath(sender)}">${sender.name}</a> · ${say(card.summary)}</h2>
      <p class="muted">${contact.filter(Boolean).join(' · ')}</p>
    </div>
    ${card.warning ? note(say(card.warning), 'wait') : null} ${factRow(ctx, card.facts ?? [])}
    ${preview}
    ${row(choices, card.fileKey ? linkButton(ctx, `${itemPath(item)}/file`, { fr: 'Ouvrir le fichier', en: 'Open the file' }) : null)}
  </article>`;
}
