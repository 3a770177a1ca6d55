import { linkTo } from '@shared/links';
import { notify } from '../../identity/notifications/notify';
import type { Context } from '../../platform/context';
import type { StatementRow } from './tables';

const TITLES = {
  issued: { fr: 'Relevé d’heures à signer', en: 'Statement to sign' },
  reminder: { fr: 'Rappel\u00a0: relevé d’heures à signer', en: 'Reminder: statement to sign' },
  corrected: { fr: 'Relevé d’heures corrigé', en: 'Statement corrected' },
  upheld: { fr: 'L’agence maintient votre relevé', en: 'The agency turned down your dispute' },
};

export function announceStatement(
  ctx: Context,
  { id, workerRef, weekStart }: StatementRow,
  news: keyof typeof TITLES,
): Promise<void> {
  const { fr, en } = TITLES[news];
  return notify(
    ctx,
    { workerRef },
    {
      topic: 'pay',
      link: linkTo('Statement', { id }),
      wording: (format) => ({
        fr: { title: fr, body: `Vérifiez vos heures de la semaine du ${format.date(weekStart)}.` },
        en: { title: en, body: `Check your hours for the week of ${format.date(weekStart)}.` },
      }),
    },
  );
}
