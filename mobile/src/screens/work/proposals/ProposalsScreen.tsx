import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { byUrgency } from '@shared/work/proposals/proposal';
import { proposalRoutes } from '@shared/work/proposals/routes';
import { EmptyState, ListScreen } from '../../../components';
import { useNow, usePages } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/feature';
import { ProposalCard } from './ProposalCard';

export function ProposalsScreen({ navigation }: ScreenProps<'Proposals'>): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  return (
    <ListScreen
      read={usePages(proposalRoutes.list, {}, { listing: { compare: byUrgency(now) } })}
      row={(proposal) => <ProposalCard proposal={proposal} now={now} />}
      empty={
        <EmptyState
          icon="sparkles"
          title={t('proposals.empty.title')}
          body={t('proposals.empty.body')}
          action={{
            label: t('proposals.empty.action'),
            onPress: () => navigation.navigate('Availability'),
          }}
        />
      }
    />
  );
}
