import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { capitalised } from '@shared/format';
import { costlyLacks } from '@shared/pay/statements/rules';
import type { ReviewedStatement } from '@shared/pay/statements/statement';
import type { Day } from '@shared/time';
import { Callout } from '../../../components';
import { useFormat } from '../../../hooks';
import { MaximaNotice } from '../../work/wages/MaximaNotice';
import { useChanges } from './useChanges';
import { useLackText } from './useLackText';

/** What to know before signing: a dispute's progress, a correction, the diary, the contract, the law. */
export function StatementNotices({ statement }: { statement: ReviewedStatement }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { status, version, days, dispute, differences, hourlyRateCents, assignmentRateCents } =
    statement;
  const { corrected, disputed } = useChanges(statement);
  const lackText = useLackText();
  const lacks = costlyLacks(statement).map(lackText);
  const unlisted = statement.lacks.filter(({ kind }) => kind === 'unlisted').map(lackText);
  const toSign = status === 'toSign';
  const dayName = (date: Day): string => capitalised(format.pattern(date, 'EEEE'));

  return (
    <>
      {dispute?.status === 'open' && (
        <Callout
          mood="info"
          icon="hourglass-outline"
          title={t('statements.dispute.waiting')}
          text={[...disputed, t('statements.dispute.quoted', { comment: dispute.comment })].join(
            '\n',
          )}
        />
      )}
      {toSign && dispute?.reason && dispute.version === version && (
        <Callout mood="danger" title={t('statements.dispute.refused')} text={dispute.reason} />
      )}
      {toSign && corrected.length > 0 && (
        <Callout mood="info" title={t('statements.corrected')} text={corrected.join('\n')} />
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
      {status !== 'disputed' && lacks.length > 0 && (
        <Callout mood="warning" title={t('statements.lacking')} text={lacks.join('\n\n')} />
      )}
      {toSign && unlisted.length > 0 && <Callout mood="neutral" text={unlisted.join('\n')} />}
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
