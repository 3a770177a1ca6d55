import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { statementRoutes } from '@shared/pay/statements/routes';
import { Card, ReadScreen, Text } from '../../../components';
import { seenRecord, useFormat, useRead } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/feature';
import { AskButton } from '../../identity/agency/AskButton';
import { HeaderOptions } from '../../../navigation/HeaderOptions';
import { EarningsLines } from '../../work/wages/EarningsLines';
import { StatementActions } from './StatementActions';
import { StatementBadge } from './StatementBadge';
import { StatementNotices } from './StatementNotices';
import { WeekChart } from './WeekChart';

export function StatementScreen({ route }: ScreenProps<'Statement'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { id } = route.params;
  const read = useRead(
    statementRoutes.read,
    { params: { id } },
    { seed: seenRecord(statementRoutes.list, id) },
  );

  return (
    <ReadScreen
      read={read}
      // A new version closes whatever was open about the old one.
      footer={(statement) =>
        statement.status === 'toSign' && (
          <StatementActions key={statement.version} statement={statement} />
        )
      }
    >
      {(statement) => (
        <>
          <HeaderOptions
            title={t('statements.weekOf', { date: format.dayAndMonth(statement.weekStart) })}
          >
            <StatementBadge status={statement.status} />
          </HeaderOptions>
          <WeekChart statement={statement} />
          <StatementNotices statement={statement} />
          <Card>
            <EarningsLines earnings={statement.earnings} />
          </Card>
          <Text variant="caption">
            {[
              statement.title,
              statement.client,
              statement.signedAt &&
                t('statements.signedOn', { date: format.date(statement.signedAt) }),
            ]
              .filter(Boolean)
              .join(' · ')}
          </Text>
          <AskButton kind="statement" id={statement.id} name={statement.weekStart} />
        </>
      )}
    </ReadScreen>
  );
}
