import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Instant } from '@shared/time';
import { standingOf, type MyProposal } from '@shared/work/proposals/proposal';
import { Button, Callout, Text } from '../../../components';
import { useMoment } from '../../../hooks';
import { HeaderOptions } from '../../../navigation/HeaderOptions';
import { ClashWarning } from './ClashWarning';
import { STANDING_MOODS, StandingBadge } from './StandingBadge';
import { useProposalFacts } from './useProposalFacts';

export function StandingNotes({
  proposal,
  now,
}: {
  proposal: MyProposal;
  now: Instant;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const moment = useMoment();
  const { timeLeft } = useProposalFacts(proposal, now);
  const { assignment, clashes, declineReason, respondBy } = proposal;
  const standing = standingOf(proposal, now);
  return (
    <>
      <HeaderOptions>
        <StandingBadge standing={standing} />
      </HeaderOptions>
      {standing === 'pending' ? (
        <>
          <Callout
            mood="info"
            icon="time-outline"
            title={timeLeft}
            text={t('proposals.answerBy', { moment: moment(respondBy) })}
          />
          <ClashWarning clashes={clashes} />
        </>
      ) : (
        <Callout mood={STANDING_MOODS[standing]} text={t(`proposals.outcomes.${standing}`)}>
          {declineReason && (
            <Text variant="secondary">{t('proposals.yourReason', { declineReason })}</Text>
          )}
          {assignment && (
            <Button
              kind="outlined"
              label={t('proposals.seeAssignment')}
              onPress={() => navigation.navigate('Assignment', { id: assignment.id })}
            />
          )}
        </Callout>
      )}
    </>
  );
}
