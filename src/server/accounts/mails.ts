import type { Translated } from '@shared/language';
import type { Mail } from '../mail/sender';

type Letter = Translated<Omit<Mail, 'to'>>;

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

export function inactivityMail(deadline: string, appUrl: string): Letter {
  return {
    fr: {
      subject: 'Votre compte Jalon sera bientôt supprimé',
      text: [
        `Vous n’avez pas ouvert Jalon depuis deux ans. Votre compte sera supprimé le ${deadline}, avec vos CV, documents, alertes et candidatures.`,
        `Pour le garder, il suffit de vous connecter avant cette date.\n${appUrl}`,
      ].join('\n\n'),
    },
    en: {
      subject: 'Your Jalon account will soon be deleted',
      text: [
        `You have not opened Jalon for two years. Your account will be deleted on ${deadline}, with your CVs, documents, alerts and applications.`,
        `To keep it, just sign in before then.\n${appUrl}`,
      ].join('\n\n'),
    },
  };
}
