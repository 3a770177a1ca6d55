import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { capitalised } from '@shared/format';
import { findingsOf, type Finding } from '@shared/pay/check/findings';
import { tellsOf } from '@shared/pay/check/query';
import { salaryRoutes, type CheckedSalary } from '@shared/pay/check/salaryRoutes';
import { Button, Callout, Card, Figure, FigureLine, ReadScreen } from '../../../components';
import { seenRecord, useFormat, useRead } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/feature';
import { HeaderOptions } from '../../../navigation/HeaderOptions';
import { usePayslips } from '../../work/vault/usePayslips';
import { QueryCard } from '../check/QueryCard';
import { Comparison } from './Comparison';
import { QuerySheet } from './QuerySheet';
import { Findings, VerdictBadge } from './Verdict';

const ADDED = ['premiumsCents', 'ifmCents', 'iccpCents', 'expensesCents', 'savingsCents'] as const;

export function SalaryScreen({ route, navigation }: ScreenProps<'Salary'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { id } = route.params;
  const read = useRead(
    salaryRoutes.read,
    { params: { id } },
    { seed: seenRecord(salaryRoutes.list, id) },
  );
  usePayslips(read.data?.period);
  const [asking, setAsking] = useState(false);
  const [about, setAbout] = useState<Finding[]>([]);
  const canAsk = read.data?.queries.every(({ status }) => status !== 'open');

  function ask(findings: Finding[]): void {
    setAbout(findings);
    setAsking(true);
  }

  function actions({ period, check, queries }: CheckedSalary): ReactNode {
    const missing = check
      ? findingsOf(check, format).filter(({ answer }) => answer === 'missing')
      : [];
    const toClaim =
      check?.verdict === 'short' && !queries.some((query) => tellsOf(query, check.shortfallCents));
    return (
      <>
        {canAsk && (
          <Button
            grow
            kind={toClaim ? 'filled' : 'outlined'}
            label={t(toClaim ? 'salaries.query.claim' : 'salaries.query.ask')}
            onPress={() => ask(missing)}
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
          {salary.check && <Findings check={salary.check} onQuery={canAsk ? ask : undefined} />}
          {salary.unstatedMinutes > 0 && salary.check?.uncheckedMinutes === 0 && (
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
          <QuerySheet
            visible={asking}
            salary={salary}
            about={about}
            onClose={() => setAsking(false)}
          />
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
  // The comparison below then has the same lines.
  const isCompared = salary.check?.summaries === 1;
  return (
    <Card>
      <Figure
        value={t('salaries.netAmount', { amount: format.exactMoney(netCents) })}
        label={`${period} · ${t('salaries.paidOn', { date: format.shortDate(paidOn) })}`}
      />
      {!isCompared && (
        <FigureLine
          label={t('salaries.lines.grossCents', { hours: format.duration(minutes) })}
          value={format.exactMoney(grossCents)}
        />
      )}
      {ADDED.filter((line) => salary[line] > 0 && (!isCompared || line === 'savingsCents')).map(
        (line) => (
          <FigureLine
            key={line}
            label={t(`salaries.lines.${line}`)}
            value={format.exactMoney(salary[line])}
          />
        ),
      )}
      {advancesCents > 0 && (
        <FigureLine
          label={t('salaries.lines.advancesCents')}
          value={format.exactMoney(-advancesCents)}
        />
      )}
      {salary.netSocialCents !== null && (
        <FigureLine
          label={t('salaries.lines.netSocialCents')}
          value={format.exactMoney(salary.netSocialCents)}
        />
      )}
    </Card>
  );
}
