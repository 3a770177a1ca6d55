import { CODE_MINUTES } from '@shared/identity/codes/code';
import type { Translated } from '@shared/language';
import type { Mail } from '../../platform/context/adapters';

export function codeMail(code: string, action: Translated): Translated<Omit<Mail, 'to'>> {
  return {
    fr: {
      subject: `${code} est votre code Jalon`,
      text: [
        `Votre code pour ${action.fr} :`,
        code,
        `Il est valable ${CODE_MINUTES} minutes. Ne le donnez à personne, pas même à votre agence.`,
        'Si vous n’avez rien demandé, ignorez ce message.',
      ].join('\n\n'),
    },
    en: {
      subject: `${code} is your Jalon code`,
      text: [
        `Your code to ${action.en}:`,
        code,
        `It is valid for ${CODE_MINUTES} minutes. Give it to nobody, not even your agency.`,
        'If you did not ask for it, ignore this message.',
      ].join('\n\n'),
    },
  };
}
