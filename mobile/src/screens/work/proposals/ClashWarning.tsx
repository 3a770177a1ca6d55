import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CalendarEntry } from '@shared/work/availability/calendar';
import { Callout } from '../../../components';
import { useFormat } from '../../../hooks';

export function ClashWarning({ clashes }: { clashes: CalendarEntry[] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  if (clashes.length === 0) return null;
  function nameOf({ kind, title, pending }: CalendarEntry): string {
    if (kind === 'assignment' && pending) return t('proposals.alreadyAccepted', { title });
    return title ?? t(`availability.kinds.${kind}`);
  }
  const lines = clashes.map((entry) => `${nameOf(entry)} · ${format.range(entry)}`);

  return <Callout mood="warning" title={t('proposals.clash')} text={lines.join('\n')} />;
}
