import type { Format } from '../../format';
import type { Translated } from '../../language';
import type { Incident } from './incident';

/** "Retard de 15 min". It says nothing of what happened in an accident. */
export function incidentName(
  { kind, minutes }: Pick<Incident, 'kind' | 'minutes'>,
  { duration }: Format,
): Translated {
  if (kind === 'absent') return { fr: 'Absence', en: 'Absence' };
  if (kind === 'accident') return { fr: 'Accident', en: 'Accident' };
  const delay = duration(minutes ?? 0);
  return { fr: `Retard de ${delay}`, en: `${delay} late` };
}
