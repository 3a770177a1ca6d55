import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Instant } from '@shared/time';
import { standingOf, type MyProposal } from '@shared/work/proposals/proposal';
import { Card, CardTitle, Row, Text } from '../../../components';
import { useFormat } from '../../../hooks';
import { siteOf } from '../assignments/wording';
import { StandingBadge } from './StandingBadge';
import { useProposalFacts } from './useProposalFacts';

export function ProposalCard({ proposal, now }: { proposal: MyProposal; now: Instant }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { dates, distance, timeLeft } = useProposalFacts(proposal, now);
  const standing = standingOf(proposal, now);
  // Once it is confirmed, the job has its own page.
  function open(): void {
    if (standing === 'confirmed' && proposal.assignment)
      navigation.navigate('Assignment', { id: proposal.assignment.id });
    else navigation.navigate('Proposal', { id: proposal.id });
  }

  return (
    <Card onPress={open}>
      <CardTitle
        title={proposal.title}
        subtitle={[siteOf(proposal), distance].filter(Boolean).join(' · ')}
      >
        <StandingBadge standing={standing} />
      </CardTitle>
      <Row spread wrap>
        <Text>{dates}</Text>
        <Text variant="label">
          {t('assignments.rate', { rate: format.exactMoney(proposal.hourlyRateCents) })}
        </Text>
      </Row>
      {standing === 'pending' && (
        <Text variant="label" ink="warning">
          {timeLeft}
        </Text>
      )}
      {standing === 'accepted' && (
        <Text variant="label" ink="info">
          {t('proposals.outcomes.accepted')}
        </Text>
      )}
    </Card>
  );
}
