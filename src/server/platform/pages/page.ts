import { html, type SafeHtml } from '@remix-run/html-template';
import type { Language } from '@shared/language';
import type { Context } from '../context';
import { Content } from '../http/endpoint';
import { STYLE } from './style';

// `html` escapes whatever is put into it, but for other `html`. Attributes must be quoted.
export { html, type SafeHtml };

interface Page {
  language: Language;
  /** The heading, and the name of the tab. */
  title: string;
  body: SafeHtml;
  /** For a page that is meant to be shared: what a link to it shows. Any other is not indexed. */
  preview?: string;
  status?: number;
}

export function page({ language, title, body, preview, status = 200 }: Page): Content {
  const about = preview
    ? html`<meta name="description" property="og:description" content="${preview}" />
        <meta property="og:title" content="${title}" />
        <meta property="og:site_name" content="Jalon" />`
    : html`<meta name="robots" content="noindex" />`;
  const whole = html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Jalon</title>
        ${about} ${STYLE}
      </head>
      <body>
        <header>Jalon</header>
        <main>
          <h1>${title}</h1>
          ${body}
        </main>
      </body>
    </html>`;
  const content = new Content('text/html; charset=utf-8', String(whole));
  content.status = status;
  return content;
}

export function redirection(url: string): Content {
  // A header holds only ASCII.
  return Object.assign(new Content('text/plain', ''), { status: 302, location: new URL(url).href });
}

/** Opens the app at a deep link. */
export function appButton({ settings }: Context, link: string, label: string): SafeHtml {
  return html`<a class="button" href="${settings.APP_SCHEME}://${link}">${label}</a>`;
}

const INSTALL = { fr: 'Installer Jalon sur', en: 'Install Jalon on' };

/** For someone who does not have the app yet. */
export function storeLinks({ settings }: Context, language: Language): SafeHtml[] {
  return Object.entries({ Android: settings.PLAY_STORE_URL, iPhone: settings.APP_STORE_URL })
    .filter(([, url]) => url)
    .map(
      ([phone, url]) =>
        html`<a class="button quiet" href="${url}">${INSTALL[language]} ${phone}</a>`,
    );
}

/** Labelled values in a card. One that is missing is left out. */
export function facts(pairs: [label: string, value: string | null][]): SafeHtml {
  const given = pairs.filter(([, value]) => value);
  return html`<dl>
    ${given.map(
      ([label, value]) =>
        html`<dt>${label}</dt>
          <dd>${value}</dd>`,
    )}
  </dl>`;
}
