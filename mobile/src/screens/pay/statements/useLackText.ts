import { useTranslation } from 'react-i18next';
import type { Lack } from '@shared/pay/statements/statement';
import { useFormat } from '../../../hooks';

/** What a statement lacks in plain words, for the screen and for a dispute alike. */
export function useLackText(): (lack: Lack) => string {
  const { t } = useTranslation();
  const format = useFormat();
  return ({ kind, label, date, cents }) =>
    t(`statements.lacks.${kind}`, {
      label,
      date: date && format.dayAndMonth(date),
      amount: format.exactMoney(cents),
    });
}
