import type { Format } from '@shared/format';
import type { WaitingChange } from '@shared/identity/accounts/emailChange';
import type { Letter } from '../../platform/mail/outbox';

export function emailChangedMail(supportEmail: string): Letter {
  return {
    fr: {
      subject: 'L’adresse de votre compte Jalon a changé',
      text: [
        'Votre compte Jalon utilise désormais une autre adresse e-mail. Celle-ci ne permet plus de s’y connecter.',
        `Si ce changement ne vient pas de vous, écrivez sans attendre à ${supportEmail}.`,
      ].join('\n\n'),
    },
    en: {
      subject: 'The address of your Jalon account has changed',
      text: [
        'Your Jalon account now uses another e-mail address. This one no longer signs in to it.',
        `If you did not make this change, write to ${supportEmail} at once.`,
      ].join('\n\n'),
    },
  };
}

export function changeWaitingMail(
  { email, dueAt, byAgency }: WaitingChange & { byAgency: boolean },
  keepUrl: string,
  { weekdayDate, time }: Format,
): Letter {
  return {
    fr: {
      subject: 'L’adresse de votre compte Jalon va changer',
      text: [
        `${byAgency ? 'Votre agence a demandé' : 'Quelqu’un a demandé, depuis votre compte Jalon,'} de remplacer cette adresse par ${email}. Ce sera fait le ${weekdayDate(dueAt)} à ${time(dueAt)}.`,
        'Si cette demande ne vient pas de vous, annulez-la tout de suite\u00a0:',
        keepUrl,
      ].join('\n\n'),
    },
    en: {
      subject: 'The address of your Jalon account is about to change',
      text: [
        `${byAgency ? 'Your agency' : 'Someone signed in to your Jalon account'} asked to replace this address with ${email}. This will be done on ${weekdayDate(dueAt)} at ${time(dueAt)}.`,
        'If it was not you, cancel it now:',
        keepUrl,
      ].join('\n\n'),
    },
  };
}

export const changeMadeMail: Letter = {
  fr: {
    subject: 'Votre nouvelle adresse est active',
    text: 'Connectez-vous désormais à Jalon avec cette adresse.',
  },
  en: {
    subject: 'Your new address is ready',
    text: 'From now on, sign in to Jalon with this address.',
  },
};

export const changeFailedMail: Letter = {
  fr: {
    subject: 'Votre adresse n’a pas pu être changée',
    text: 'Un autre compte Jalon a été créé avec cette adresse pendant l’attente. Supprimez-le, puis refaites la demande depuis votre premier compte. Si vous n’y avez plus accès, contactez votre agence.',
  },
  en: {
    subject: 'Your address could not be changed',
    text: 'Another Jalon account was created with this address during the wait. Delete it, then ask again from your first account. If you can no longer reach that one, contact your agency.',
  },
};
