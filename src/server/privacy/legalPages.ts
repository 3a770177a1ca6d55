import type { Language } from '@shared/language';
import { legalRoutes, type LegalPageName } from '@shared/identity/accounts/legalRoutes';
import { serve } from '../identity/access/serve';
import type { Settings } from '../platform/config/settings';
import type { Content } from '../platform/http/endpoint';
import { facts, html, page, redirection, type SafeHtml } from '../platform/pages/page';
import { DELETION_TEXT } from './deletionText';
import type { Section } from './legalText';
import { NOTICE_TEXT } from './noticeText';
import { POLICY_TEXT } from './policyText';

const PAGES = {
  privacy: { text: POLICY_TEXT, ownPage: 'PRIVACY_URL' },
  notice: { text: NOTICE_TEXT, ownPage: 'LEGAL_URL' },
  deletion: { text: DELETION_TEXT, ownPage: 'DELETE_ACCOUNT_URL' },
} as const;
const NAMES = Object.keys(PAGES) as LegalPageName[];

const WORDS = {
  fr: { agency: 'Votre agence d’intérim', other: 'en', inOther: 'In English' },
  en: { agency: 'Your staffing agency', other: 'fr', inOther: 'En français' },
} as const;

export const legalEndpoints = NAMES.map((name) =>
  serve(legalRoutes[name], async ({ settings, language }, { query }) => {
    const ownPage = settings[PAGES[name].ownPage];
    return ownPage ? redirection(ownPage) : legalPage(settings, name, query.language ?? language);
  }),
);

function legalPage(settings: Settings, name: LegalPageName, language: Language): Content {
  const { title, sections } = PAGES[name].text;
  const words = WORDS[language];
  const agency = settings.AGENCY_NAME ?? words.agency;
  const email = settings.AGENCY_EMAIL ?? settings.SUPPORT_EMAIL;
  const others = NAMES.filter((other) => other !== name);
  return page({
    language,
    title: title[language],
    preview: `${agency} · ${title[language]}`,
    body: html`<p class="muted">${agency}</p>
      ${sections[language]({ settings, email }).map(section)}
      <nav class="related">
        ${others.map((other) => link(other, language, PAGES[other].text.title[language]))}
        ${link(name, words.other, words.inOther)}
      </nav>`,
  });
}

function section({ heading, paragraphs = [], facts: pairs, button }: Section): SafeHtml {
  return html`<h2>${heading}</h2>
    ${paragraphs.map((text) => html`<p>${text}</p>`)} ${pairs ? facts(pairs) : ''}
    ${button ? html`<a class="button" href="${button.href}">${button.label}</a>` : ''}`;
}

function link(name: LegalPageName, language: Language, label: string): SafeHtml {
  return html`<a lang="${language}" href=".${legalRoutes[name].path}?language=${language}"
    >${label}</a
  >`;
}
