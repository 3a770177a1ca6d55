import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Application, ApplicationStatus } from '@shared/hiring/applications/application';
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

/** An interview with no time yet has a name of its own, so that nobody takes it for today's. */
export function stepOf(
  status: ApplicationStatus,
  application: Application,
): ApplicationStatus | 'toArrange' {
  const isUnset = application.status === 'interview' && !application.interview;
  return status === 'interview' && isUnset ? 'toArrange' : status;
}

export function StatusBadge({ application }: { application: Application }): ReactNode {
  const { t } = useTranslation();
  const { status } = application;
  return (
    <Badge
      mood={STATUS_MOODS[status]}
      label={t(`applications.statuses.${stepOf(status, application)}`)}
    />
  );
}
