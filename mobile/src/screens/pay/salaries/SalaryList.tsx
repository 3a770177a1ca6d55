import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { capitalised } from '@shared/format';
import { salaryRoutes, type CheckedSalary } from '@shared/pay/check/salaryRoutes';
import { Card, CardTitle, EmptyState, ListScreen, Row, Text } from '../../../components';
import { useFormat, usePages } from '../../../hooks';
import { NextPayCard } from '../check/NextPayCard';
import { NetChart } from './NetChart';
import { VerdictBadge } from './Verdict';

export function SalaryList({ header }: { header: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const read = usePages(salaryRoutes.list, {});
  const nextPay = read.firstPage?.nextPay;
  return (
    <ListScreen
      read={read}
      header={
        <>
          {header}
          {nextPay && <NextPayCard estimate={nextPay} />}
          <NetChart year={read.firstPage?.year ?? []} />
        </>
      }
      row={(salary) => <SalaryCard salary={salary} />}
      empty={
        <EmptyState
          icon="wallet"
          title={t('salaries.empty.title')}
          body={t('salaries.empty.body')}
          action={{ label: t('diary.note'), onPress: () => navigation.navigate('Diary') }}
        />
      }
    />
  );
}

function SalaryCard({ salary }: { salary: CheckedSalary }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { id, period, periodFrom, periodTo, minutes, netCents, paidOn, check } = salary;
  return (
    <Card onPress={() => navigation.navigate('Salary', { id })}>
      <CardTitle
        title={capitalised(format.month(period))}
        subtitle={`${format.range({ from: periodFrom, to: periodTo })} · ${format.duration(minutes)}`}
      >
        {check && <VerdictBadge check={check} />}
      </CardTitle>
      <Row spread wrap>
        <Text variant="header">
          {t('salaries.netAmount', { amount: format.exactMoney(netCents) })}
        </Text>
        <Text variant="secondary">{t('salaries.paidOn', { date: format.shortDate(paidOn) })}</Text>
      </Row>
    </Card>
  );
}
