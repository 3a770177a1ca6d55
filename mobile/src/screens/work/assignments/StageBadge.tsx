import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AssignmentStage } from '@shared/work/assignments/schedule';
import { Badge } from '../../../components';
import type { Mood } from '../../../theme';

const MOODS: Record<AssignmentStage, Mood> = {
  upcoming: 'info',
  current: 'success',
  ended: 'neutral',
  cancelled: 'danger',
};

export function StageBadge({ stage }: { stage: AssignmentStage }): ReactNode {
  const { t } = useTranslation();
  return <Badge mood={MOODS[stage]} label={t(`assignments.stages.${stage}`)} />;
}
