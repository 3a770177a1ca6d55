import { actsAs, type StaffRole } from '@shared/identity/staff/role';
import type { Translated } from '@shared/language';
import { Content } from '../../platform/http/endpoint';
import type { Words } from '../../platform/pages/field';
import { html, type SafeHtml } from '../../platform/pages/page';
import { STYLE } from '../../platform/pages/style';
import { action } from './forms';
import { icon } from './icons';
import { note, type Markup } from './parts';
import { here, withQuery, type Visit } from './route';
import { DESK_STYLES } from './styles';
import { ROLE_NAMES } from './words';

export const MENU = {
  queue: { href: '/desk', role: 'recruiter', title: { fr: 'À traiter', en: 'To do' } },
  workers: {
    href: '/desk/workers',
    role: 'recruiter',
    title: { fr: 'Intérimaires', en: 'Workers' },
  },
  offers: { href: '/desk/offers', role: 'recruiter', title: { fr: 'Offres', en: 'Offers' } },
  proposals: {
    href: '/desk/proposals',
    role: 'recruiter',
    title: { fr: 'Propositions', en: 'Proposals' },
  },
  signatures: {
    href: '/desk/signatures',
    role: 'recruiter',
    title: { fr: 'À signer', en: 'Unsigned' },
  },
  imports: { href: '/desk/imports', role: 'recruiter', title: { fr: 'Fichiers', en: 'Files' } },
  accounts: { href: '/desk/accounts', role: 'admin', title: { fr: 'Comptes', en: 'Accounts' } },
  staff: { href: '/desk/staff', role: 'admin', title: { fr: 'Équipe', en: 'Staff' } },
  log: { href: '/desk/log', role: 'admin', title: { fr: 'Journal', en: 'Log' } },
} satisfies Record<string, { href: string; role: StaffRole; title: Translated }>;

interface DeskPage {
  /** Its place in the menu, which also gives it a title if it has none. */
  under: keyof typeof MENU;
  title?: Words;
  /** Shown beside the title. */
  tools?: Markup;
  body: Markup;
}

export function deskPage(
  ctx: Visit,
  { under, title = MENU[under].title, tools, body }: DeskPage,
): Content {
  const { say, staff, notice, refusal } = ctx;
  const whole = html`<!doctype html>
    <html lang="${ctx.language}">
      <head>
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>${say(title)} · Jalon</title>
        ${STYLE} ${DESK_STYLES}
      </head>
      <body class="${staff ? '' : 'alone'}">
        <header>
          <p class="brand">
            <b>Jalon</b>
            <span class="muted"
              >${say(ctx.settings.AGENCY_NAME ?? { fr: 'Bureau de l’agence', en: 'Agency desk' })}</span
            >
          </p>
          ${menu(ctx, under)}
        </header>
        <main>
          <div class="row spread">
            <h1>${breakable(say(title))}</h1>
            <div class="row">${tools}</div>
          </div>
          ${notice ? note(notice, 'good', 'status') : null}
          ${refusal ? note(refusal.worded(ctx.format), 'bad', 'alert') : null} ${body}
        </main>
        <footer class="stack">${footer(ctx)}</footer>
      </body>
    </html>`;
  const content = new Content('text/html; charset=utf-8', String(whole));
  content.status = refusal?.status ?? 200;
  return content;
}

/** A file's name may have underscores for spaces. */
function breakable(text: string): Markup {
  return text.split('_').map((word, index) => (index > 0 ? html`_<wbr />${word}` : html`${word}`));
}

function menu({ staff, say }: Visit, under: DeskPage['under']): Markup {
  if (!staff) return null;
  const links = (Object.keys(MENU) as DeskPage['under'][]).map((name) => {
    const { href, role, title } = MENU[name];
    const current = name === under ? html`aria-current="page"` : null;
    return actsAs(staff, role)
      ? html`<a href="${href}" ${current}>${icon(name)}${say(title)}</a>`
      : null;
  });
  return html`<nav class="menu" aria-label="Menu">${links}</nav>`;
}

function footer(ctx: Visit): SafeHtml {
  const { staff, say, language, typed } = ctx;
  const lang = language === 'fr' ? 'en' : 'fr';
  // The address that a form was sent to is not a page.
  const href = typed._csrf ? withQuery('/desk', { lang }) : here(ctx, { lang });
  const otherLanguage = html`<a href="${href}" lang="${lang}"
    >${say({ fr: 'English', en: 'Français' })}</a
  >`;
  if (!staff) return otherLanguage;
  return html`<p class="muted">${staff.email}<br />${say(ROLE_NAMES[staff.role])}</p>
    <div class="row spread">
      ${action(ctx, { to: '/desk/sign-out', label: { fr: 'Déconnexion', en: 'Sign out' } })}
      ${otherLanguage}
    </div>`;
}
