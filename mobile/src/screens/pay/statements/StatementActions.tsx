import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { statementRoutes } from '@shared/pay/statements/routes';
import { costlyLacks, shortDays } from '@shared/pay/statements/rules';
import type { ReviewedStatement } from '@shared/pay/statements/statement';
import { Button, Callout, ConfirmButton } from '../../../components';
import { useFormat, useWrite } from '../../../hooks';
import { DisputeSheet } from './DisputeSheet';
import { useLackText } from './useLackText';

/** Sign or dispute. Disputing leads when the diary or the contract shows something missing. */
export function StatementActions({ statement }: { statement: ReviewedStatement }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, version, weekStart, earnings } = statement;
  const [disputing, setDisputing] = useState(false);
  const sign = useWrite(statementRoutes.sign, { about: id, done: t('statements.sign.done') });
  const warnings = [
    ...(shortDays(statement).length > 0 ? [t('statements.sign.short')] : []),
    ...costlyLacks(statement).map(useLackText()),
  ];
  const short = warnings.length > 0;
  const claim = shortDays(statement).length > 0 ? 'fromDiary' : 'fromContract';

  return (
    <>
      <Button
        grow
        kind={short ? 'filled' : 'outlined'}
        label={t(`statements.dispute.${short ? claim : 'action'}`)}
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
        {short && <Callout mood="warning" text={warnings.join('\n')} />}
      </ConfirmButton>
      <DisputeSheet visible={disputing} statement={statement} onClose={() => setDisputing(false)} />
    </>
  );
}
