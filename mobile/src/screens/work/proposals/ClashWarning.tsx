import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CalendarEntry } from '@shared/work/availability/calendar';
import { Callout } from '../../../components';
import { useFormat } from '../../../hooks';

export function ClashWarning({ clashes }: { clashes: CalendarEntry[] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  if (clashes.length === 0) return null;
  const lines = clashes.map(
    (entry) => `${entry.title ?? t(`availability.kinds.${entry.kind}`)} · ${format.range(entry)}`,
  );
  return <Callout mood="warning" title={t('proposals.clash')} text={lines.join('\n')} />;
}
