import type { Instant } from '@shared/time';
import type { Words } from '../../platform/pages/field';
import { html, type SafeHtml } from '../../platform/pages/page';
import type { Visit } from './route';

export type Markup = SafeHtml | null | undefined | Markup[];
export type Colour = 'plain' | 'good' | 'wait' | 'bad' | 'quiet';
/** A record's state, as a badge shows it. */
export type Standing = [words: Words, colour: Colour];

export function badge(text: string, colour: Colour = 'plain'): SafeHtml {
  return html`<span class="badge ${colour}">${text}</span>`;
}

export function note(
  text: string,
  colour: Colour,
  role: 'note' | 'status' | 'alert' = 'note',
): SafeHtml {
  return html`<p class="note ${colour}" role="${role}">${text}</p>`;
}

export function hint({ say }: Visit, words: Words): SafeHtml {
  return html`<p class="muted">${say(words)}</p>`;
}

export function emptyState({ say }: Visit, words: Words): SafeHtml {
  return html`<p class="empty">${say(words)}</p>`;
}

export function linkButton({ say }: Visit, href: string, label: Words, look = ''): SafeHtml {
  return html`<a class="button ${look}" href="${href}">${say(label)}</a>`;
}

export function chip(href: string, label: string, isCurrent: boolean): SafeHtml {
  return html`<a class="chip" href="${href}" ${isCurrent ? html`aria-current="true"` : null}
    >${label}</a
  >`;
}

export function card(...body: Markup[]): SafeHtml {
  return html`<div class="card">${body}</div>`;
}

export function row(...items: Markup[]): SafeHtml {
  return html`<div class="row">${items}</div>`;
}

export function heading({ say }: Visit, title: Words): SafeHtml {
  return html`<h2>${say(title)}</h2>`;
}

export function section(ctx: Visit, title: Words, ...body: Markup[]): SafeHtml {
  return html`<section>${heading(ctx, title)}${body}</section>`;
}

/** Labelled values, side by side. One that is missing is left out. */
export function factRow(
  { say }: Visit,
  pairs: [label: Words, value: Words | null | undefined][],
): Markup {
  const given = pairs.flatMap(([label, value]) =>
    value
      ? [
          html`<div>
            <dt>${say(label)}</dt>
            <dd>${say(value)}</dd>
          </div>`,
        ]
      : [],
  );
  return given.length > 0 ? html`<dl>${given}</dl>` : null;
}

export function dateAndTime({ format }: Visit, at: Instant): string {
  return `${format.date(at)}, ${format.time(at)}`;
}
