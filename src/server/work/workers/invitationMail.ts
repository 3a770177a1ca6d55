import { linkTo } from '@shared/links';
import { appLinkUrl } from '../../identity/notifications/links';
import type { Context } from '../../platform/context';
import type { Mail } from '../../platform/context/adapters';

export const INVITATION_DAYS = 30;

/** In both languages, since a worker has none until they have an account. */
export function invitationMail(ctx: Context, email: string): Mail {
  const agency = ctx.settings.AGENCY_NAME;
  const link = appLinkUrl(ctx, linkTo('Work'));
  // It gives no name: at a mistyped address, the name is what keeps a stranger out.
  const paragraphs = [
    'Bonjour,',
    `${agency ?? 'Votre agence d’intérim'} vous invite sur l’application Jalon. Vous y signez vos contrats, suivez vos heures et gardez vos bulletins de paie.`,
    `Ouvrez ce lien sur votre téléphone :\n${link}`,
    `Connectez-vous dans les ${INVITATION_DAYS} jours avec cette adresse (${email}) et le nom que vous avez donné à l’agence. Votre dossier s’ouvre aussitôt.`,
    `In English: ${agency ?? 'your staffing agency'} invites you to the Jalon app, for your contracts, hours and payslips. Open the link above on your phone. Sign in within ${INVITATION_DAYS} days, with this address and the name that you gave the agency.`,
  ];
  return {
    to: email,
    subject: `${agency ?? 'Votre agence d’intérim'} vous invite sur Jalon`,
    text: paragraphs.join('\n\n'),
  };
}
