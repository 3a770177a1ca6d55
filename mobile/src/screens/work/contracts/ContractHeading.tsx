import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Contract } from '@shared/work/contracts/contract';
import { Badge, CardTitle } from '../../../components';
import type { Mood } from '../../../theme';

const MOODS: Record<Contract['status'], Mood> = {
  toSign: 'warning',
  signed: 'success',
  withdrawn: 'neutral',
};

export function ContractHeading({
  contract: { title, status, assignment },
}: {
  contract: Contract;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <CardTitle
      title={title ?? assignment.title}
      subtitle={title ? `${assignment.title} · ${assignment.client}` : assignment.client}
    >
      <Badge mood={MOODS[status]} label={t(`contracts.statuses.${status}`)} />
    </CardTitle>
  );
}
