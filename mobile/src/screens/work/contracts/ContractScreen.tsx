import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { noticeEndOf, type ComparedContract, type Contract } from '@shared/work/contracts/contract';
import type { Term } from '@shared/work/contracts/terms';
import {
  Button,
  Callout,
  Card,
  Divider,
  FigureLine,
  MenuRow,
  ReadScreen,
  Text,
} from '../../../components';
import { useFormat, useNow } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/feature';
import { AskButton } from '../../identity/agency/AskButton';
import { AssignmentChanges } from './AssignmentChanges';
import { CertificateRow } from './CertificateScreen';
import { ContractHeading } from './ContractHeading';
import { Differences } from './Differences';
import { useContract } from './useContract';
import { useTermWording } from './useTermWording';

export function ContractScreen({ route, navigation }: ScreenProps<'Contract'>): ReactNode {
  const { t } = useTranslation();
  const params = { id: route.params.id };
  const read = useContract(params.id);

  function actions({ status }: ComparedContract): ReactNode {
    if (status === 'withdrawn')
      return (
        <Button grow label={t('contracts.seeAll')} onPress={() => navigation.popTo('Contracts')} />
      );
    return (
      <>
        {status === 'signed' && (
          <Button
            grow
            kind="outlined"
            label={t('contracts.openVault')}
            onPress={() => navigation.navigate('Vault')}
          />
        )}
        <Button
          grow
          label={t(`contracts.read.${status}`)}
          onPress={() => navigation.navigate('ContractPdf', params)}
        />
      </>
    );
  }

  return (
    <ReadScreen read={read} footer={actions}>
      {(contract) => (
        <>
          <Standing contract={contract} />
          {contract.status === 'toSign' && <Differences differences={contract.differences} />}
          <Terms contract={contract} />
          {contract.status === 'signed' && <CertificateRow contractId={contract.id} />}
          {contract.status !== 'withdrawn' && <AssignmentChanges contract={contract} />}
          <MenuRow
            icon="briefcase"
            title={t('proposals.seeAssignment')}
            onPress={() =>
              navigation.navigate('Assignment', { id: contract.assignmentId }, { pop: true })
            }
          />
          {contract.status === 'toSign' && <Text variant="secondary">{t('contracts.howTo')}</Text>}
          <AskButton kind="contract" id={contract.id} name={contract.assignment.title} />
        </>
      )}
    </ReadScreen>
  );
}

function Standing({ contract }: { contract: Contract }): ReactNode {
  const { status, signedAt, assignment } = contract;
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  if (signedAt) {
    const title = t('contracts.signedOn', {
      date: format.date(signedAt),
      time: format.time(signedAt),
    });
    return (
      <>
        <Callout mood="success" title={title} text={t('contracts.inVault')} />
        {assignment.cancelledAt !== null && (
          <Callout mood="warning" text={t('contracts.cancelledSince')} />
        )}
      </>
    );
  }
  if (status === 'withdrawn') return <Callout mood="neutral" text={t('contracts.withdrawn')} />;
  const lastDay = noticeEndOf(contract, format.timeZone, now);
  if (lastDay)
    return (
      <Callout mood="warning" text={t('contracts.endsEarly', { date: format.date(lastDay) })} />
    );
  return (
    assignment.cancelledAt !== null && <Callout mood="danger" text={t('contracts.cancelled')} />
  );
}

function Terms({ contract }: { contract: Contract }): ReactNode {
  const { t } = useTranslation();
  const wording = useTermWording();
  const { assignment } = contract;
  const line = (term: Term): ReactNode => (
    <FigureLine label={t(`contracts.terms.${term}`)} value={wording[term]?.(assignment) ?? ''} />
  );
  return (
    <Card>
      <ContractHeading contract={contract} />
      <Divider />
      {line('start')}
      {line('end')}
      {line('rate')}
      {assignment.rates.length > 0 && line('raises')}
      {assignment.premiums.length > 0 && line('premiums')}
      {line('place')}
    </Card>
  );
}
