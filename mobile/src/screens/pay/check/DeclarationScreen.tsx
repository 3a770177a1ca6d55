import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { figuresToCopy, monthToDeclare, type Declaration } from '@shared/pay/check/declaration';
import { payRoutes } from '@shared/pay/check/routes';
import { monthOf } from '@shared/time';
import {
  Button,
  Callout,
  Card,
  FigureToCopy,
  MonthStepper,
  Screen,
  StaleBanner,
  Text,
  Unavailable,
} from '../../../components';
import { useFormat, useRead, useToday } from '../../../hooks';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import type { ScreenProps } from '../../../navigation/feature';
import { usePayslips } from '../../work/vault/usePayslips';

export function DeclarationScreen({ navigation }: ScreenProps<'Declaration'>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [period, setPeriod] = useState(() => monthToDeclare(today));
  const read = useRead(payRoutes.declaration, { params: { period } });
  usePayslips(period);

  return (
    <Screen
      refreshControl={usePullToRefresh()}
      footer={
        <Button
          grow
          icon="share-outline"
          label={t('check.declaration.payslips')}
          onPress={() => navigation.navigate('Payslips', { period })}
        />
      }
    >
      <StaleBanner read={read} />
      <MonthStepper month={period} max={monthOf(today)} onChange={setPeriod} />
      {read.data ? <MonthFigures declaration={read.data} /> : <Unavailable read={read} />}
    </Screen>
  );
}

function MonthFigures({ declaration }: { declaration: Declaration }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { status, minutes, grossCents, ifmCents, unstatedMinutes, otherEmployerMinutes } =
    declaration;
  const shown = { hours: format.duration(minutes), gross: format.exactMoney(grossCents) };
  const copied = figuresToCopy(declaration);

  return (
    <>
      <Callout
        mood={status === 'final' ? 'success' : 'info'}
        title={t(`check.declaration.${status}.title`)}
        text={t(grossCents > 0 ? `check.declaration.${status}.body` : 'check.declaration.nothing')}
      />
      {(['hours', 'gross'] as const).map((name) => (
        <Card key={name}>
          <FigureToCopy
            value={shown[name]}
            label={t(`check.declaration.${name}.label`)}
            bare={copied[name]}
            action={t(`check.declaration.${name}.copy`)}
          />
        </Card>
      ))}
      {ifmCents > 0 && (
        <Callout
          mood="neutral"
          text={t('check.declaration.ifm', { amount: format.exactMoney(ifmCents) })}
        />
      )}
      {unstatedMinutes > 0 && (
        <Callout
          mood="warning"
          text={t('check.declaration.unstated', { hours: format.duration(unstatedMinutes) })}
        />
      )}
      {otherEmployerMinutes > 0 && (
        <Callout
          mood="warning"
          text={t('check.declaration.elsewhere', { hours: format.duration(otherEmployerMinutes) })}
        />
      )}
      <Text variant="secondary">{t('check.declaration.help')}</Text>
    </>
  );
}
