import { randomUUID } from 'node:crypto';
import type { Field, Typed, Words } from '../../platform/pages/field';
import { html, type SafeHtml } from '../../platform/pages/page';
import { fieldMarkup, hiddenFields } from './fields';
import type { Markup } from './parts';
import { withoutQuery, type Visit } from './route';
import { WORDS } from './words';

interface Form {
  to: string;
  /** That of its button. */
  label: Words;
  look?: 'primary' | 'danger' | 'plain';
  fields?: Field[];
  inOneColumn?: boolean;
  hidden?: Typed;
  /** Before the fields. */
  intro?: Markup;
  /** After the button. */
  beside?: Markup;
}

function wasRefused({ refusal, url }: Visit, to: string): boolean {
  return Boolean(refusal) && withoutQuery(url) === withoutQuery(to);
}

/** A form that changes something. If it was just refused, it keeps what was typed and shows why. */
export function form(
  ctx: Visit,
  { to, label, look = 'primary', fields = [], inOneColumn, hidden, intro, beside }: Form,
  focused = false,
): SafeHtml {
  const refusal = wasRefused(ctx, to) ? ctx.refusal : undefined;
  const inputs = fields.map((field, index) => {
    // An amount is typed in euros, and checked in cents.
    const isAtFault = refusal?.field?.replace(/Cents$/, '') === field.name;
    return fieldMarkup(ctx, refusal ? { ...field, value: ctx.typed[field.name] } : field, {
      fault: isAtFault ? refusal.worded(ctx.format) : undefined,
      focused: refusal ? isAtFault : focused && index === 0,
      optional: !field.required && !field.options,
    });
  });
  const takesFiles = fields.some(({ type }) => type === 'file');

  return html`<form
    class="stack"
    method="post"
    action="${to}"
    ${takesFiles ? html`enctype="multipart/form-data"` : null}
  >
    ${hiddenFields({ _csrf: ctx.csrfToken(), ...hidden })} ${intro}
    ${inputs.length > 0 ? html`<div class="${inOneColumn ? 'stack' : 'fields'}">${inputs}</div>` : null}
    <div class="row"><button class="${look}">${ctx.say(label)}</button>${beside}</div>
  </form>`;
}

/** A button. If it has `fields` to fill or something to `explain`, it opens its form over the page. */
export function action(ctx: Visit, { explain, ...asked }: Form & { explain?: Words }): SafeHtml {
  const { say } = ctx;
  const { label, look = 'plain' } = asked;
  if (!asked.fields && !explain) return form(ctx, { ...asked, look });

  const intro = html`<h2>${say(label)}</h2>
    ${explain ? html`<p>${say(explain)}</p>` : null}`;
  const opened: Form = { ...asked, intro, look: look === 'danger' ? look : 'primary' };
  if (wasRefused(ctx, asked.to)) return html`<div class="card wide">${form(ctx, opened)}</div>`;

  const id = randomUUID();
  const beside = html`<button type="button" popovertarget="${id}" popovertargetaction="hide">
    ${say({ fr: 'Retour', en: 'Back' })}
  </button>`;
  return html`<button type="button" class="${look}" popovertarget="${id}">${say(label)}…</button>
    <div popover id="${id}" role="dialog" aria-label="${say(label)}">
      ${form(ctx, { ...opened, beside }, true)}
    </div>`;
}

/** A form that narrows the list on its page. */
export function filters(ctx: Visit, fields: Field[], kept: Typed = {}): SafeHtml {
  const label = fields.every(({ options }) => options)
    ? { fr: 'Filtrer', en: 'Filter' }
    : WORDS.search;
  return html`<form class="row filters" role="search">
    ${hiddenFields(kept)}
    ${fields.map((field) => fieldMarkup(ctx, { ...field, value: ctx.query[field.name] }))}
    <button>${ctx.say(label)}</button>
  </form>`;
}
