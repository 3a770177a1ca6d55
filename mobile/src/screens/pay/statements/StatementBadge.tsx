import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StatementStatus } from '@shared/pay/statements/statement';
import { Badge } from '../../../components';

const MOODS = { toSign: 'warning', disputed: 'info', signed: 'success' } as const;

export function StatementBadge({ status }: { status: StatementStatus }): ReactNode {
  const { t } = useTranslation();
  return <Badge mood={MOODS[status]} label={t(`statements.statuses.${status}`)} />;
}
