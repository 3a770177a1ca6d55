import { z } from 'zod';
import { LANGUAGES, type Language } from '@shared/language';
import { usePreferences } from '../../../data/preferences';
import { useSession } from '../../../data/session';
import { personalStore } from '../../../data/storage';
import { deviceLanguage } from '../../../lib/locale';

/** Mails follow a language that the user chose, and never the one that a phone happens to have. */
export const useMailLanguage = personalStore(
  'mailLanguage',
  z.object({ toSend: z.enum(LANGUAGES).nullable() }),
  { toSend: null },
);

/** Null follows the phone. `AccountUpkeep` tells the server once it is within reach. */
export function chooseLanguage(language: Language | null): void {
  usePreferences.setState({ language });
  if (useSession.getState().profile)
    useMailLanguage.setState({ toSend: language ?? deviceLanguage() });
}
