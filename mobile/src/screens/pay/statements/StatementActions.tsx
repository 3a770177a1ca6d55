import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { statementRoutes } from '@shared/pay/statements/routes';
import type { ReviewedStatement } from '@shared/pay/statements/statement';
import { Button, Callout, ConfirmButton } from '../../../components';
import { useFormat, useWrite } from '../../../hooks';
import { DisputeSheet } from './DisputeSheet';

/** Sign or dispute. Disputing leads when the diary shows missing hours. */
export function StatementActions({ statement }: { statement: ReviewedStatement }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, version, weekStart, earnings, differences } = statement;
  const [disputing, setDisputing] = useState(false);
  const sign = useWrite(statementRoutes.sign, { about: id, done: t('statements.sign.done') });
  const short = differences.some((day) => day.notedMinutes > day.statedMinutes);

  return (
    <>
      <Button
        grow
        kind={short ? 'filled' : 'outlined'}
        label={t(short ? 'statements.dispute.fromDiary' : 'statements.dispute.action')}
        onPress={() => setDisputing(true)}
      />
      <ConfirmButton
        grow
        kind={short ? 'outlined' : 'filled'}
        label={t('statements.sign.action')}
        busy={sign.pending}

        title={t('statements.sign.title')}
        body={t('statements.sign.body', {
          hours: format.duration(earnings.minutes),
          date: format.dayAndMonth(weekStart),
        })}
        confirm={t('statements.sign.confirm')}
        onConfirm={() => sign.send({ params: { id }, body: { version } })}
      >
        {short && <Callout mood="warning" text={t('statements.sign.short')} />}
      </ConfirmButton>
      <DisputeSheet visible={disputing} statement={statement} onClose={() => setDisputing(false)} />
    </>
  );
}
