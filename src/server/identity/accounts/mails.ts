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
