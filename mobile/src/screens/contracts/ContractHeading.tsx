import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Contract } from '@shared/contracts/contract';
import { Badge, Column, Row, Text } from '../../components';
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
      <Row top>
        <Text grow variant="title">
          {title ?? assignment.title}
        </Text>
        <Badge mood={MOODS[status]} label={t(`contracts.status.${status}`)} />
      </Row>
      <Text variant="secondary">
        {title ? `${assignment.title} · ${assignment.client}` : assignment.client}
      </Text>
    </Column>
  );
}
