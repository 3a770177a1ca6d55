import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Day, DayRange } from '@shared/time';
import { oddityOf } from '@shared/work/availability/oddDates';
import { ConfirmDialog } from '../../../components';
import { useFormat, useToday } from '../../../hooks';

interface DateCheck {
  /** Calls `send` at once for likely dates, and otherwise once the user has confirmed them. */
  before(range: DayRange, send: () => void): void;
  dialog: ReactNode;
}

/** `earliest` is the first day on which a range may start unquestioned. */
export function useDateCheck(earliest: Day): DateCheck {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [question, setQuestion] = useState<{ body: string; onConfirm(): void } | null>(null);

  function before(range: DayRange, send: () => void): void {
    const oddity = oddityOf(range, today, earliest);
    if (!oddity) return send();
    const days = { from: format.date(range.from), to: format.date(range.to) };
    setQuestion({ body: t(`availability.oddDates.${oddity}`, days), onConfirm: send });
  }

  const dialog = question && (
    <ConfirmDialog
      {...question}
      visible
      title={t('availability.oddDates.title')}
      confirm={t('availability.oddDates.confirm')}
      cancel={t('availability.oddDates.change')}
      onClose={() => setQuestion(null)}
    />
  );
  return { before, dialog };
}
