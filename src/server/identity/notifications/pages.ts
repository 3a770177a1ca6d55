import { escapeUTF8 as escape } from 'entities';
import type { Subscription } from '@shared/identity/notifications/linkRoutes';
import type { Language } from '@shared/language';
import { Content } from '../../platform/http/endpoint';
import type { PublicContext } from '../access/callers';
import { findSubscriber } from './links';
import { setToggles } from './toggles';
import { WORDS } from './words';

const STYLE = `
  :root { color-scheme: light dark; --accent: #0a6b62; --page: #fff }
  @media (prefers-color-scheme: dark) { :root { --accent: #4fd0c0; --page: #0b1211 } }
  body { max-width: 26rem; margin: 15vh auto; padding: 0 1.5rem; background: var(--page);
    font: 1rem/1.4 system-ui, sans-serif }
  header { color: var(--accent); font-size: 2rem; font-weight: 700 }
  h1 { font-size: 1.4rem; font-weight: 500 }
  a, button { display: block; box-sizing: border-box; width: 100%; margin-top: 1.5rem;
    padding: .85rem; border: 0; border-radius: 8px; background: var(--accent); color: var(--page);
    font: inherit; font-weight: 500; text-align: center; text-decoration: none }`;

function page(language: Language, title: string, body: string, actionHtml: string): Content {
  return new Content(
    'text/html; charset=utf-8',
    `<!doctype html>
<html lang="${language}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>Jalon</title>
<style>${STYLE}</style>
<header>Jalon</header>
<main><h1>${escape(title)}</h1><p>${escape(body)}</p>${actionHtml}</main>`,
  );
}

function appButton({ settings }: PublicContext, link: string, label: string): string {
  return `<a href="${settings.APP_SCHEME}://${escape(link)}">${escape(label)}</a>`;
}

function settingsButton(ctx: PublicContext, language: Language): string {
  return appButton(ctx, 'notification-settings', WORDS[language].settings);
}

function deadLinkPage(ctx: PublicContext): Content {
  const { deadLink, deadLinkBody } = WORDS[ctx.language];
  return page(ctx.language, deadLink, deadLinkBody, settingsButton(ctx, ctx.language));
}

export function openAppPage(ctx: PublicContext, link: string): Content {
  const { openTitle, openBody, open } = WORDS[ctx.language];
  return page(ctx.language, openTitle, openBody, appButton(ctx, link, open));
}

/** Mail scanners follow every link, so this only asks. */
export async function askToUnsubscribe(
  ctx: PublicContext,
  subscription: Subscription,
): Promise<Content> {
  const profile = await findSubscriber(ctx, subscription);
  if (!profile) return deadLinkPage(ctx);
  const words = WORDS[profile.language];
  const title = words.stop(words.topics[subscription.topic]);
  const form = `<form method="post"><button>${escape(words.unsubscribe)}</button></form>`;
  return page(profile.language, title, words.stillInInbox, form);
}

export async function unsubscribe(
  ctx: PublicContext,
  subscription: Subscription,
): Promise<Content> {
  const profile = await findSubscriber(ctx, subscription);
  if (!profile) return deadLinkPage(ctx);
  await setToggles(ctx, profile, { [subscription.topic]: false });
  const words = WORDS[profile.language];
  const title = words.stopped(words.topics[subscription.topic]);
  return page(profile.language, title, words.stillInInbox, settingsButton(ctx, profile.language));
}
