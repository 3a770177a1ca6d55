import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NO_CRITERIA } from '@shared/hiring/search/criteria';
import type { Wishes } from '@shared/hiring/wishes/wishes';
import { Card, Column, Summary } from '../../../components';
import { useCriteriaSummary } from '../search/useCriteriaSummary';

/** The wishes, as the agency gets them. */
export function WishesCard({ wishes }: { wishes: Wishes }): ReactNode {
  const { t } = useTranslation();
  const summaryOf = useCriteriaSummary();
  const { trades, transport, start, ...criteria } = wishes;
  return (
    <Card>
      <Column>
        <Summary
          icon="briefcase"
          title={trades.join(', ') || t('openApplications.anyTrade')}
          subtitle={summaryOf({ ...NO_CRITERIA, ...criteria })}
        />
        {transport && (
          <Summary
            icon="navigate"
            title={t(`wishes.transports.${transport}`)}
            subtitle={t('openApplications.transport')}
          />
        )}
        {start && (
          <Summary
            icon="calendar"
            title={t(`wishes.starts.${start}`)}
            subtitle={t('openApplications.start')}
          />
        )}
      </Column>
    </Card>
  );
}
