import { linkTo } from '@shared/links';
import type { Contract } from '@shared/work/contracts/contract';
import type { Notice } from '../../identity/notifications/notify';

const TO_SIGN = {
  issued: { fr: 'Contrat à signer', en: 'Contract to sign' },
  reminder: { fr: 'Rappel\u00a0: contrat à signer', en: 'Reminder: contract to sign' },
};

export function toSignNotice(
  { id, assignment: { title, client } }: Contract,
  news: keyof typeof TO_SIGN = 'issued',
): Notice {
  return {
    topic: 'contracts',
    link: linkTo('Contract', { id }),
    wording: () => ({
      fr: {
        title: TO_SIGN[news].fr,
        body: `Votre contrat pour la mission ${title}, chez ${client}, attend votre signature.`,
      },
      en: {
        title: TO_SIGN[news].en,
        body: `Your contract for ${title} at ${client} is waiting for your signature.`,
      },
    }),
  };
}

export function withdrawalNotice({ id, assignment: { title, client } }: Contract): Notice {
  return {
    topic: 'contracts',
    link: linkTo('Contract', { id }),
    wording: () => ({
      fr: {
        title: 'Contrat retiré',
        body: `L’agence a retiré le contrat de la mission ${title}, chez ${client}.`,
      },
      en: {
        title: 'Contract withdrawn',
        body: `The agency withdrew the contract for ${title} at ${client}.`,
      },
    }),
  };
}
