import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { capitalised } from '@shared/format';
import { daysOfWeek, minutesOn } from '@shared/pay/statements/rules';
import type { ReviewedStatement } from '@shared/pay/statements/statement';
import type { Day } from '@shared/time';
import { Callout } from '../../../components';
import { useFormat } from '../../../hooks';
import { MaximaNotice } from '../../work/wages/MaximaNotice';

/** What to know before signing: a dispute's progress, a correction, the diary, the rate, the maxima. */
export function StatementNotices({ statement }: { statement: ReviewedStatement }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { status, version, days, dispute, differences, hourlyRateCents, assignmentRateCents } =
    statement;
  const earlier = statement.earlierVersions.at(-1);
  const toSign = status === 'toSign';
  const dayName = (date: Day): string => capitalised(format.pattern(date, 'EEEE'));

  function change(date: Day, before: number, after: number): string[] {
    if (before === after) return [];
    return [
      t('statements.change', {
        what: dayName(date),
        before: format.duration(before),
        after: format.duration(after),
      }),
    ];
  }

  const corrections = earlier
    ? daysOfWeek(statement.weekStart).flatMap((date) =>
        change(date, minutesOn(earlier.days, date), minutesOn(days, date)),
      )
    : [];
  if (earlier && earlier.hourlyRateCents !== hourlyRateCents) {
    const rates = {
      before: format.exactMoney(earlier.hourlyRateCents),
      after: format.exactMoney(hourlyRateCents),
    };
    corrections.push(t('statements.change', { what: t('statements.rate'), ...rates }));
  }

  return (
    <>
      {dispute?.status === 'open' && (
        <Callout
          mood="info"
          icon="hourglass-outline"
          title={t('statements.dispute.waiting')}
          text={[
            ...dispute.days.flatMap(({ date, minutes }) =>
              change(date, minutesOn(days, date), minutes),
            ),
            t('statements.dispute.quoted', { comment: dispute.comment }),
          ].join('\n')}
        />
      )}
      {toSign && dispute?.reason && dispute.version === version && (
        <Callout mood="danger" title={t('statements.dispute.refused')} text={dispute.reason} />
      )}
      {toSign && corrections.length > 0 && (
        <Callout mood="info" title={t('statements.corrected')} text={corrections.join('\n')} />
      )}
      {status !== 'disputed' &&
        differences.map(({ date, notedMinutes, statedMinutes }) => (
          <Callout
            key={date}
            mood={notedMinutes > statedMinutes ? 'warning' : 'neutral'}
            title={t(notedMinutes > statedMinutes ? 'statements.missing' : 'statements.extra', {
              day: dayName(date),
              hours: format.duration(Math.abs(notedMinutes - statedMinutes)),
            })}
            text={t('statements.difference', {
              noted: format.duration(notedMinutes),
              stated: format.duration(statedMinutes),
            })}
          />
        ))}
      {toSign && hourlyRateCents < assignmentRateCents && (
        <Callout
          mood="info"
          text={t('statements.lowerRate', {
            rate: format.exactMoney(hourlyRateCents),
            current: format.exactMoney(assignmentRateCents),
          })}
        />
      )}
      <MaximaNotice days={days} maxima={statement.maxima} />
    </>
  );
}
