import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DocumentStatus } from '@shared/hiring/documents/document';
import { Badge } from '../../../components';
import type { Mood } from '../../../theme';

const MOODS: Record<DocumentStatus | 'missing', Mood> = {
  missing: 'neutral',
  uploaded: 'info',
  validated: 'success',
  rejected: 'danger',
  expired: 'warning',
};

export function StatusBadge({ status }: { status: keyof typeof MOODS }): ReactNode {
  const { t } = useTranslation();
  return <Badge mood={MOODS[status]} label={t(`documents.statuses.${status}`)} />;
}
