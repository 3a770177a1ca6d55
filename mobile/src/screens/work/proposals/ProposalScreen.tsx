import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Instant } from '@shared/time';
import type { MyProposal } from '@shared/work/proposals/proposal';
import { proposalRoutes } from '@shared/work/proposals/routes';
import { byStart } from '@shared/work/shifts/hours';
import { Button, Card, FigureLine, ReadScreen, Section, Text } from '../../../components';
import { seenRecord, useFormat, useNow, useRead } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/feature';
import { AskButton } from '../../identity/agency/AskButton';
import { JobHeading } from '../assignments/JobHeading';
import { ShiftList } from '../shifts/ShiftList';
import { WorthCard } from '../wages/WorthCard';
import { AnswerButtons } from './AnswerButtons';
import { StandingNotes } from './StandingNotes';
import { useProposalFacts } from './useProposalFacts';

export function ProposalScreen({ route }: ScreenProps<'Proposal'>): ReactNode {
  const { id } = route.params;
  const now = useNow();
  const read = useRead(
    proposalRoutes.read,
    { params: { id } },
    { seed: seenRecord(proposalRoutes.list, id) },
  );
  return (
    <ReadScreen
      read={read}
      footer={(proposal) =>
        ['pending', 'expired'].includes(proposal.status) && (
          <AnswerButtons proposal={proposal} now={now} />
        )
      }
    >
      {(proposal) => (
        <>
          <JobHeading job={proposal} />
          <StandingNotes proposal={proposal} now={now} />
          <Terms proposal={proposal} now={now} />
          <AskButton kind="proposal" id={proposal.id} name={proposal.title} />
        </>
      )}
    </ReadScreen>
  );
}

function Terms({ proposal, now }: { proposal: MyProposal; now: Instant }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { dates, distance } = useProposalFacts(proposal, now);
  return (
    <>
      <Card>
        <FigureLine label={t('proposals.dates')} value={dates} />
        <FigureLine
          label={t('proposals.weeklyHours')}
          value={format.duration(proposal.weeklyMinutes)}
        />
        {distance && (
          <FigureLine
            label={t('proposals.distance')}
            value={t('proposals.straightLine', { distance })}
          />
        )}
        {!distance && proposal.lat !== null && (
          <Button
            kind="plain"
            label={t('proposals.addCity')}
            onPress={() => navigation.navigate('Profile')}
          />
        )}
      </Card>
      {proposal.shifts.length > 0 && (
        <Section title={t('shifts.title')}>
          <ShiftList shifts={[...proposal.shifts].sort(byStart)} />
        </Section>
      )}
      {proposal.description ? <Text selectable>{proposal.description}</Text> : null}
      <Section title={t(proposal.endDate ? 'proposals.worth' : 'proposals.weeklyWorth')}>
        <WorthCard terms={proposal} />
        <Text variant="caption">{t('proposals.worthBasis')}</Text>
      </Section>
    </>
  );
}
