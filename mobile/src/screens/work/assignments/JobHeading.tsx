import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Assignment } from '@shared/work/assignments/assignment';
import { Badge, Column, Row, Text } from '../../../components';
import { useFormat } from '../../../hooks';
import { siteOf } from './wording';

type Job = Pick<Assignment, 'title' | 'client' | 'city' | 'contractType' | 'hourlyRateCents'>;

/** The top of an assignment's screen, and of a proposal's. */
export function JobHeading({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Column gap="xs">
      <Text variant="figure">{job.title}</Text>
      <Text ink="muted">{siteOf(job)}</Text>
      <Row wrap>
        <Badge mood="info" label={t(`offers.contractTypes.${job.contractType}`)} />
        <Text variant="title">
          {t('assignments.rate', { rate: format.exactMoney(job.hourlyRateCents) })}
        </Text>
      </Row>
    </Column>
  );
}
