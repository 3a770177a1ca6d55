import { linkTo } from '@shared/links';
import { VAULT_KIND_NAMES } from '@shared/work/vault/vaultItem';
import type { Notice } from '../../identity/notifications/notify';
import type { VaultItemRow } from './tables';

function about({ kind }: VaultItemRow): Pick<Notice, 'topic' | 'link'> {
  return { topic: kind === 'payslip' ? 'pay' : 'contracts', link: linkTo('Vault') };
}

export function depositNotice(item: VaultItemRow): Notice {
  const name = VAULT_KIND_NAMES[item.kind];
  return {
    ...about(item),
    wording: (format) => ({
      fr: {
        title: `${name.fr} disponible`,
        body: `Votre coffre a reçu un document pour ${format.month(item.period)}.`,
      },
      en: {
        title: `${name.en} available`,
        body: `Your vault has a new document for ${format.month(item.period)}.`,
      },
    }),
  };
}

/** It gives neither the title nor the reason, which may name someone else. */
export function retractionNotice(item: VaultItemRow): Notice {
  return {
    ...about(item),
    wording: (format) => ({
      fr: {
        title: 'Document retiré de votre coffre',
        body: `L’agence a retiré un document envoyé par erreur pour ${format.month(item.period)}.`,
      },
      en: {
        title: 'Document removed from your vault',
        body: `The agency removed a document sent by mistake for ${format.month(item.period)}.`,
      },
    }),
  };
}
