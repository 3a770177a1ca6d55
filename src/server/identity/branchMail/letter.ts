import type { Language } from '@shared/language';
import type { Mail } from '../../platform/context/adapters';
import type { NewsRow } from './tables';

const MAX_LINES = 200;

/** In both languages, since a branch has none of its own. `deskUrl` is null while there is no staff. */
export function newsLetter(news: NewsRow[], deskUrl: string | null): Omit<Mail, 'to'> {
  const inOrder = [...news].sort((a, b) => Number(b.atOnce) - Number(a.atOnce) || a.id - b.id);
  const listed = inOrder.slice(0, MAX_LINES);
  const rest = news.length > MAX_LINES ? [`+ ${news.length - MAX_LINES}`] : [];
  const listIn = (language: Language): string =>
    [...listed.map(({ senderName, what }) => `- ${senderName} (${what[language]})`), ...rest].join(
      '\n',
    );
  const count = news.length > 1 ? `${news.length} nouvelles demandes` : 'Une nouvelle demande';

  return {
    subject: `${inOrder[0]?.atOnce ? 'Urgent. ' : ''}${count} à traiter sur Jalon`,
    text: [
      `Du nouveau à traiter :\n${listIn('fr')}`,
      ...(deskUrl ? [`Pour répondre, ouvrez le bureau de l’agence :\n${deskUrl}`] : []),
      `In English, these are waiting for an answer:\n${listIn('en')}`,
    ].join('\n\n'),
  };
}
