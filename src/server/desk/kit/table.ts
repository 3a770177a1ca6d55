import type { Page } from '@shared/api/list';
import type { Words } from '../../platform/pages/field';
import { html, type SafeHtml } from '../../platform/pages/page';
import { badge, emptyState, linkButton, row, type Markup, type Standing } from './parts';
import { here, type Visit } from './route';

/** One column of a list, on a page and in its export. */
export type Column<Item> = [
  label: Words,
  value: (item: Item) => Words | Standing | number | null,
  link?: (item: Item) => string | null,
];

interface Table<Item> {
  columns: Column<Item>[];
  /** What can be done to an item. */
  actions?(item: Item): Markup;
}

export function table<Item>(
  ctx: Visit,
  items: Item[],
  { columns, actions }: Table<Item>,
): SafeHtml {
  const filled = columns.filter(([, valueOf]) => items.some((item) => valueOf(item) !== null));
  const heads = filled.map(([label]) => html`<th scope="col">${ctx.say(label)}</th>`);
  const lines = items.map(
    (item) =>
      html`<tr>
        ${filled.map((column) => cell(ctx, column, item))}${actions ? html`<td>${row(actions(item))}</td>` : null}
      </tr>`,
  );
  return html`<div class="table">
    <table>
      <thead>
        <tr>
          ${heads}${actions ? html`<th scope="col"><span class="unseen">Actions</span></th>` : null}
        </tr>
      </thead>
      <tbody>
        ${lines}
      </tbody>
    </table>
  </div>`;
}

function cell<Item>(
  { say, format }: Visit,
  [label, valueOf, linkOf]: Column<Item>,
  item: Item,
): SafeHtml {
  const value = valueOf(item);
  if (value === null || value === '') return html`<td></td>`;
  const words = typeof value === 'number' ? format.number(value, 2) : value;
  const shown = Array.isArray(words) ? badge(say(words[0]), words[1]) : say(words);
  const href = linkOf?.(item);
  return html`<td data-label="${say(label)}">
    ${href ? html`<a href="${href}">${shown}</a>` : shown}
  </td>`;
}

export function pagedTable<Item>(
  ctx: Visit,
  page: Page<Item>,
  layout: Table<Item> & { empty: Words },
): Markup {
  return [
    page.items.length > 0 ? table(ctx, page.items, layout) : emptyState(ctx, layout.empty),
    pager(ctx, page),
  ];
}

export function pager(ctx: Visit, { nextCursor }: Page<unknown>): Markup {
  if (!nextCursor && !ctx.query.cursor) return null;
  return row(
    ctx.query.cursor
      ? linkButton(ctx, here(ctx, { cursor: undefined }), { fr: 'Première page', en: 'First page' })
      : null,
    nextCursor
      ? linkButton(ctx, here(ctx, { cursor: nextCursor }), { fr: 'Page suivante', en: 'Next page' })
      : null,
  );
}
