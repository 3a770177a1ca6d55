import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components';

export const STANDING_MOODS = {
  pending: 'warning',
  accepted: 'info',
  confirmed: 'success',
  declined: 'neutral',
  expired: 'neutral',
  cancelled: 'danger',
} as const;

export function StandingBadge({ standing }: { standing: keyof typeof STANDING_MOODS }): ReactNode {
  const { t } = useTranslation();
  return <Badge mood={STANDING_MOODS[standing]} label={t(`proposals.standings.${standing}`)} />;
}
