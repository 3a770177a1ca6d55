import type { ReactNode } from 'react';
import { useController, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Day, DayRange } from '@shared/time';
import { DateField } from './DateField';
import type { Bound } from './TextField';

/** A form's `from` and `to`. The last day follows the first when it would come before it. */
export function RangeFields<Values extends DayRange>({
  control,
}: Pick<Bound<Values>, 'control'>): ReactNode {
  const { t } = useTranslation();
  const rules = { deps: ['from', 'to'] as Path<Values>[] };
  const from = useController({ control, rules, name: 'from' as Path<Values> });
  const to = useController({ control, rules, name: 'to' as Path<Values> });

  function start(day: Day): void {
    from.field.onChange(day);
    if (to.field.value < day) to.field.onChange(day);
  }

  return (
    <>
      <DateField
        label={t('common.firstDay')}
        value={from.field.value || null}
        error={from.fieldState.error?.message}
        onChange={start}
      />
      <DateField
        label={t('common.lastDay')}
        value={to.field.value || null}
        min={from.field.value || undefined}
        error={to.fieldState.error?.message}
        onChange={to.field.onChange}
      />
    </>
  );
}
