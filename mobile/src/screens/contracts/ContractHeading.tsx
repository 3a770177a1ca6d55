import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Contract } from '@shared/contracts/contract';
import { Badge, CardTitle, Column, Text } from '../../components';
import type { Mood } from '../../theme';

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
    <Column gap="xs">
      <CardTitle title={title ?? assignment.title}>
        <Badge mood={MOODS[status]} label={t(`contracts.status.${status}`)} />
      </CardTitle>
      <Text variant="secondary">
        {title ? `${assignment.title} · ${assignment.client}` : assignment.client}
      </Text>
    </Column>
  );
}
