import { formatFor, type Format } from '@shared/format';
import { linkTo } from '@shared/links';
import type { AccountContext } from '../../identity/access/callers';
import { recordEvent } from '../../identity/events/events';
import { appLinkUrl } from '../../identity/notifications/links';
import { queueMail, type Letter } from '../../platform/mail/outbox';
import { bankDetailsSenders, type DocumentRow } from './tables';

/** Notes that the caller is sending bank details. True if they have done so before. */
export async function noteBankDetails({ db, profile }: AccountContext): Promise<boolean> {
  const noted = await db
    .insert(bankDetailsSenders)
    .values({ profileId: profile.id })
    .onConflictDoNothing()
    .returning();
  return noted.length === 0;
}

/** Whoever holds the phone could divert a salary this way, so no toggle stops the mail. */
export async function announceBankDetails(
  ctx: AccountContext,
  { id: documentId, changesBankDetails }: DocumentRow,
): Promise<void> {
  const { id: profileId, email, language, timeZone } = ctx.profile;
  if (changesBankDetails) await recordEvent(ctx, 'bank-details.changed', { documentId, profileId });
  const letter = bankDetailsMail(ctx, formatFor(language, timeZone), changesBankDetails);
  await queueMail(ctx, { to: email, ...letter[language] });
}

function bankDetailsMail(ctx: AccountContext, format: Format, changed: boolean): Letter {
  const date = format.date(ctx.now);
  const accountUrl = appLinkUrl(ctx, linkTo('Account'));
  return {
    fr: {
      subject: changed ? 'Votre RIB a été modifié' : 'Votre RIB a été ajouté',
      text: [
        `Un nouveau RIB a été envoyé à votre agence depuis votre compte Jalon, le ${date}. Si c’est vous, il n’y a rien à faire.`,
        `Si ce n’est pas vous, appelez votre agence tout de suite, avant la prochaine paie. Déconnectez ensuite tous vos appareils.\n${accountUrl}`,
      ].join('\n\n'),
    },
    en: {
      subject: changed ? 'Your bank details were changed' : 'Your bank details were added',
      text: [
        `New bank details were sent to your agency from your Jalon account on ${date}. If it was you, there is nothing to do.`,
        `If it was not, call your agency at once, before the next pay day. Then sign out on all your devices.\n${accountUrl}`,
      ].join('\n\n'),
    },
  };
}
