import type { KeepLink } from '@shared/identity/accounts/emailChange';
import type { Language } from '@shared/language';
import { linkTo } from '@shared/links';
import type { Content } from '../../platform/http/endpoint';
import { appButton, html, page } from '../../platform/pages/page';
import type { PublicContext } from '../access/callers';
import { findKeeper } from './keepLink';
import { revokeAllTokens } from './signOut';
import { cancelChange, waitingChangeOf } from './waitingChange';

const WORDS = {
  fr: {
    question: 'Garder votre adresse actuelle\u00a0?',
    asked: (email: string) =>
      `Quelqu’un a demandé que votre compte passe à ${email}. Si vous annulez, tous vos appareils seront déconnectés.`,
    cancel: 'Annuler le changement',
    open: 'Ouvrir Jalon',
    help: (email: string) => `En cas de doute, écrivez à ${email}.`,
    kept: {
      title: 'Le changement est annulé',
      text: 'Tous vos appareils sont déconnectés. Reconnectez-vous avec votre adresse habituelle.',
    },
    nothingWaiting: {
      title: 'Aucun changement en attente',
      text: 'Votre compte garde son adresse.',
    },
    deadLink: {
      title: 'Ce lien ne fonctionne plus',
      text: 'L’adresse du compte a peut-être déjà changé.',
    },
  },
  en: {
    question: 'Keep your current address?',
    asked: (email: string) =>
      `Someone asked to move your account to ${email}. If you cancel, all your devices will be signed out.`,
    cancel: 'Cancel the change',
    open: 'Open Jalon',
    help: (email: string) => `If in doubt, write to ${email}.`,
    kept: {
      title: 'The change is cancelled',
      text: 'All your devices are signed out. Sign in again with your usual address.',
    },
    nothingWaiting: { title: 'No change is waiting', text: 'Your account keeps its address.' },
    deadLink: {
      title: 'This link no longer works',
      text: 'The account’s address may already have changed.',
    },
  },
};

/** Mail scanners follow every link, so this only asks. */
export async function askToKeepAddress(ctx: PublicContext, link: KeepLink): Promise<Content> {
  const profile = await findKeeper(ctx, link);
  if (!profile) return outcomePage(ctx, ctx.language, 'deadLink');
  const { language } = profile;
  const waiting = await waitingChangeOf(ctx, profile.id);
  if (!waiting) return outcomePage(ctx, language, 'nothingWaiting');

  const { question, asked, cancel } = WORDS[language];
  const body = html`<p>${asked(waiting.email)}</p>
    <form method="post"><button>${cancel}</button></form>`;
  return page({ language, title: question, body });
}

/** Whoever asked for the change holds a token, and would only ask again: every token is revoked. */
export async function keepAddress(ctx: PublicContext, link: KeepLink): Promise<Content> {
  const profile = await findKeeper(ctx, link);
  if (!profile) return outcomePage(ctx, ctx.language, 'deadLink');
  const cancelled = await cancelChange(ctx, profile.id);
  if (cancelled) await revokeAllTokens({ ...ctx, profile });
  return outcomePage(ctx, profile.language, cancelled ? 'kept' : 'nothingWaiting');
}

function outcomePage(
  ctx: PublicContext,
  language: Language,
  outcome: 'kept' | 'nothingWaiting' | 'deadLink',
): Content {
  const words = WORDS[language];
  const { title, text } = words[outcome];
  const body = html`<p>${text} ${words.help(ctx.settings.SUPPORT_EMAIL)}</p>
    ${appButton(ctx, linkTo('Account'), words.open)}`;
  return page({ language, title, body });
}
