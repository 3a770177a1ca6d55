import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { monthOf, shiftMonth } from '@shared/time';
import type { ProposalTerms } from '@shared/work/proposals/proposal';
import { netEarned } from '@shared/work/wages/calculation';
import { worthOf } from '@shared/work/wages/worth';
import { Card, Divider } from '../../../components';
import { useFormat } from '../../../hooks';
import { EarningsLines } from './EarningsLines';
import { NetFigure } from './NetFigure';

export function WorthCard({ terms }: { terms: ProposalTerms }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const worth = useMemo(() => worthOf(terms), [terms]);
  const [first, last] = [terms.startDate, terms.endDate ?? terms.startDate].map((day) =>
    format.month(shiftMonth(monthOf(day), 1)),
  );
  const assumed = t('wages.assumed', { count: worth.days, hours: format.duration(worth.minutes) });
  const when = t(first === last ? 'wages.paidIn' : 'wages.paidOver', { first, last });
  return (
    <Card>
      <NetFigure netCents={netEarned(worth)} label={`${assumed}\n${when}`}>
        <Divider />
        <EarningsLines earnings={worth} />
      </NetFigure>
    </Card>
  );
}
