import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { capitalised } from '@shared/format';
import { salaryRoutes, type CheckedSalary } from '@shared/pay/check/salaryRoutes';
import {
  Button,
  Callout,
  Card,
  Divider,
  Figure,
  FigureLine,
  ReadScreen,
} from '../../../components';
import { seenInList, useFormat, useRead } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/feature';
import { HeaderOptions } from '../../../navigation/HeaderOptions';
import { usePayslips } from '../../work/vault/usePayslips';
import { QueryCard } from '../check/QueryCard';
import { Comparison } from './Comparison';
import { QuerySheet } from './QuerySheet';
import { VerdictBadge, VerdictCallout } from './Verdict';

const ADDED = ['premiumsCents', 'ifmCents', 'iccpCents', 'savingsCents'] as const;

export function SalaryScreen({ route, navigation }: ScreenProps<'Salary'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { id } = route.params;
  const read = useRead(
    salaryRoutes.read,
    { params: { id } },
    { seed: seenInList(salaryRoutes.list, id) },
  );
  usePayslips(read.data?.period);
  const [asking, setAsking] = useState(false);

  function actions({ period, check, queries }: CheckedSalary): ReactNode {
    const toClaim = check?.verdict === 'short' && queries.length === 0;
    return (
      <>
        {queries.every(({ status }) => status !== 'open') && (
          <Button
            grow
            kind={toClaim ? 'filled' : 'outlined'}
            label={t(toClaim ? 'salaries.query.claim' : 'salaries.query.ask')}
            onPress={() => setAsking(true)}
          />
        )}
        <Button
          grow
          kind={toClaim ? 'outlined' : 'filled'}
          label={t('salaries.payslip')}
          onPress={() => navigation.navigate('Payslips', { period })}
        />
      </>
    );
  }

  return (
    <ReadScreen read={read} footer={actions}>
      {(salary) => (
        <>
          <HeaderOptions title={capitalised(format.month(salary.period))}>
            {salary.check && <VerdictBadge check={salary.check} />}
          </HeaderOptions>
          {salary.check && <VerdictCallout check={salary.check} />}
          {salary.unstatedMinutes > 0 && salary.check && salary.check.verdict !== 'partial' && (
            <Callout
              mood="info"
              text={t('salaries.unstated', { hours: format.duration(salary.unstatedMinutes) })}
            />
          )}
          {salary.queries.map((query) => (
            <QueryCard key={query.id} query={query} />
          ))}
          <SummaryCard salary={salary} />
          {salary.check && <Comparison check={salary.check} />}
          <QuerySheet visible={asking} salary={salary} onClose={() => setAsking(false)} />
        </>
      )}
    </ReadScreen>
  );
}

function SummaryCard({ salary }: { salary: CheckedSalary }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { periodFrom, periodTo, paidOn, minutes, grossCents, advancesCents, netCents } = salary;
  const period = format.range({ from: periodFrom, to: periodTo });
  return (
    <Card>
      <Figure
        value={t('salaries.netAmount', { amount: format.exactMoney(netCents) })}
        label={`${period} · ${t('salaries.paidOn', { date: format.shortDate(paidOn) })}`}
      />
      <Divider />
      <FigureLine
        label={t('salaries.lines.grossCents', { hours: format.duration(minutes) })}
        value={format.exactMoney(grossCents)}
      />
      {ADDED.filter((line) => salary[line] > 0).map((line) => (
        <FigureLine
          key={line}
          label={t(`salaries.lines.${line}`)}
          value={format.exactMoney(salary[line])}
        />
      ))}
      {advancesCents > 0 && (
        <FigureLine
          label={t('salaries.lines.advancesCents')}
          value={format.exactMoney(-advancesCents)}
        />
      )}
    </Card>
  );
}
