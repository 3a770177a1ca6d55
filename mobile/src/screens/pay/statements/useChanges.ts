import { useTranslation } from 'react-i18next';
import { capitalised } from '@shared/format';
import { sumOf } from '@shared/lists';
import { daysOfWeek, minutesOn } from '@shared/pay/statements/rules';
import type { ReviewedStatement, StatementVersion } from '@shared/pay/statements/statement';
import type { Day } from '@shared/time';
import { centsOf } from '@shared/work/wages/calculation';
import { useFormat } from '../../../hooks';

/** Line by line, what the agency corrected in this version, and what the worker asks it to. */
export function useChanges(
  statement: ReviewedStatement,
): Record<'corrected' | 'disputed', string[]> {
  const { t } = useTranslation();
  const { duration, exactMoney, pattern } = useFormat();
  const { weekStart, days, extras, dispute } = statement;
  const earlier = statement.earlierVersions.at(-1) ?? statement;
  const dayName = (date: Day): string => capitalised(pattern(date, 'EEEE'));

  function change(what: string, before: number, after: number, shown = duration): string[] {
    return before === after
      ? []
      : [t('statements.change', { what, before: shown(before), after: shown(after) })];
  }

  function correction(
    what: string,
    figure: (version: StatementVersion) => number,
    shown = duration,
  ): string[] {
    return change(what, figure(earlier), figure(statement), shown);
  }

  const labels = new Set([...earlier.extras, ...extras].map(({ label }) => label));
  return {
    corrected: [
      ...daysOfWeek(weekStart).flatMap((date) =>
        correction(dayName(date), (version) => minutesOn(version.days, date)),
      ),
      ...(['nightMinutes', 'holidayMinutes'] as const).flatMap((name) =>
        correction(t(`statements.${name}`), (version) =>
          sumOf(version.days, (day) => day[name] ?? 0),
        ),
      ),
      ...correction(t('statements.rate'), (version) => version.hourlyRateCents, exactMoney),
      ...[...labels].flatMap((label) =>
        correction(
          label,
          (version) => centsOf(version.extras.filter((extra) => extra.label === label)),
          exactMoney,
        ),
      ),
    ],
    disputed: (dispute?.days ?? []).flatMap(({ date, minutes }) =>
      change(dayName(date), minutesOn(days, date), minutes),
    ),
  };
}
