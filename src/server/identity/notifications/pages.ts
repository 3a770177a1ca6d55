import type { Subscription } from '@shared/identity/notifications/linkRoutes';
import type { Language } from '@shared/language';
import { linkTo } from '@shared/links';
import type { Content } from '../../platform/http/endpoint';
import { appButton, html, page, storeLinks } from '../../platform/pages/page';
import type { PublicContext } from '../access/callers';
import { findSubscriber } from './links';
import { setToggles } from './toggles';
import { WORDS } from './words';

/** Says one thing, and leads to the notification settings. */
function outcomePage(ctx: PublicContext, language: Language, title: string, text: string): Content {
  const settings = appButton(ctx, linkTo('NotificationSettings'), WORDS[language].settings);
  return page({
    language,
    title,
    body: html`<p>${text}</p>
      ${settings}`,
  });
}

function deadLinkPage(ctx: PublicContext): Content {
  const { deadLink, deadLinkBody } = WORDS[ctx.language];
  return outcomePage(ctx, ctx.language, deadLink, deadLinkBody);
}

export function openAppPage(ctx: PublicContext, link: string): Content {
  const { openTitle, openBody, open } = WORDS[ctx.language];
  const body = html`<p>${openBody}</p>
    ${appButton(ctx, link, open)} ${storeLinks(ctx, ctx.language)}`;
  return page({ language: ctx.language, title: openTitle, body });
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
  const body = html`<p>${words.stillInInbox}</p>
    <form method="post"><button>${words.unsubscribe}</button></form>`;
  return page({ language: profile.language, title, body });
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
  return outcomePage(ctx, profile.language, title, words.stillInInbox);
}
