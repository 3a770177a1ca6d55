import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OpenApplicationStatus } from '@shared/hiring/openApplications/openApplication';
import { Badge } from '../../../components';
import type { Mood } from '../../../theme';

const MOODS: Partial<Record<OpenApplicationStatus, Mood>> = {
  viewed: 'info',
  shortlisted: 'success',
};

export function StatusBadge({ status }: { status: OpenApplicationStatus }): ReactNode {
  const { t } = useTranslation();
  return <Badge mood={MOODS[status]} label={t(`openApplications.statuses.${status}`)} />;
}
