import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApplicationStatus } from '@shared/hiring/applications/application';
import { Badge } from '../../../components';
import type { Mood } from '../../../theme';

export const STATUS_MOODS: Record<ApplicationStatus, Mood> = {
  sent: 'neutral',
  viewed: 'info',
  interview: 'success',
  rejected: 'danger',
  hired: 'success',
  withdrawn: 'neutral',
};

export function StatusBadge({ status }: { status: ApplicationStatus }): ReactNode {
  const { t } = useTranslation();
  return <Badge mood={STATUS_MOODS[status]} label={t(`applications.statuses.${status}`)} />;
}
