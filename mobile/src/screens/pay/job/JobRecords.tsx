import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { payRoutes } from '@shared/pay/check/routes';
import type { Contract } from '@shared/work/contracts/contract';
import { contractRoutes } from '@shared/work/contracts/routes';
import type { MyProposal } from '@shared/work/proposals/proposal';
import { proposalRoutes } from '@shared/work/proposals/routes';
import type { Earnings } from '@shared/work/wages/calculation';
import { Card, Menu, MenuRow, Section } from '../../../components';
import { useFormat, useRead } from '../../../hooks';
import { CertificateRow } from '../../work/contracts/CertificateScreen';
import { EarningsLines } from '../../work/wages/EarningsLines';

interface JobRecords {
  proposal: MyProposal | undefined;
  contracts: Contract[];
  earnings: Earnings | undefined;
}

/** Read beside the assignment, so that the page waits for one round trip. */
export function useJobRecords(id: string): JobRecords {
  const query = { assignmentId: id };
  return {
    proposal: useRead(proposalRoutes.list, { query }).data?.items[0],
    contracts: useRead(contractRoutes.list, { query }).data?.items ?? [],
    earnings: useRead(payRoutes.earnings, { params: { id } }).data,
  };
}

export function JobPapers({ proposal, contracts }: JobRecords): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  if (!proposal && contracts.length === 0) return null;

  const acceptedAt = proposal?.declineReason === null && proposal.answeredAt;

  return (
    <Menu title={t('job.papers')}>
      {proposal && (
        <MenuRow
          icon="sparkles"
          title={t('proposals.single')}
          subtitle={acceptedAt ? t('job.acceptedOn', { date: format.shortDate(acceptedAt) }) : null}
          onPress={() => navigation.navigate('Proposal', { id: proposal.id })}
        />
      )}
      {[...contracts]
        .sort((a, b) => a.createdAt.localeCompare(b.createdAt))
        .map(({ id, title, signedAt }) => (
          <Fragment key={id}>
            <MenuRow
              icon={signedAt ? 'document-text' : 'create'}
              mood={signedAt ? undefined : 'warning'}
              title={title ?? t('contracts.one')}
              subtitle={
                signedAt
                  ? t('job.signedOn', { date: format.shortDate(signedAt) })
                  : t('contracts.statuses.toSign')
              }
              onPress={() => navigation.navigate('Contract', { id })}
            />
            {signedAt && <CertificateRow contractId={id} />}
          </Fragment>
        ))}
    </Menu>
  );
}

export function JobEarnings({ earnings }: JobRecords): ReactNode {
  const { t } = useTranslation();
  if (!earnings || earnings.totalCents === 0) return null;

  return (
    <Section title={t('job.earnings')}>
      <Card>
        <EarningsLines earnings={earnings} />
      </Card>
    </Section>
  );
}
