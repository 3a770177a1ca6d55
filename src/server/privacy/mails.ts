import type { Letter } from '../platform/mail/outbox';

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
