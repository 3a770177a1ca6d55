import { linkTo } from '@shared/links';
import type { Contract } from '@shared/work/contracts/contract';
import type { Notice } from '../../identity/notifications/notify';

export function toSignNotice({ id, assignment: { title, client } }: Contract): Notice {
  return {
    topic: 'contracts',
    link: linkTo('Contract', { id }),
    wording: () => ({
      fr: {
        title: 'Contrat à signer',
        body: `Votre contrat pour la mission ${title}, chez ${client}, attend votre signature.`,
      },
      en: {
        title: 'Contract to sign',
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
