import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ComparedContract, Contract } from '@shared/work/contracts/contract';
import { contractRoutes } from '@shared/work/contracts/routes';
import { Button, Callout, Card, Divider, FigureLine, ReadScreen, Text } from '../../../components';
import { seenInList, useFormat, useRead } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/feature';
import { ContractHeading } from './ContractHeading';
import { Differences } from './Differences';

/** A list leaves out how a contract differs from its proposal, which one to sign must show. */
function settledInList(id: string): ComparedContract | undefined {
  const listed = seenInList(contractRoutes.list, id)();
  return listed && listed.status !== 'toSign' ? { ...listed, differences: [] } : undefined;
}

export function ContractScreen({ route, navigation }: ScreenProps<'Contract'>): ReactNode {
  const { t } = useTranslation();
  const params = { id: route.params.id };
  const read = useRead(contractRoutes.read, { params }, { seed: () => settledInList(params.id) });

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
          {contract.status === 'toSign' && <Text variant="secondary">{t('contracts.howTo')}</Text>}
        </>
      )}
    </ReadScreen>
  );
}

function Standing({
  contract: { status, signedAt, assignment },
}: {
  contract: Contract;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  if (signedAt) {
    const title = t('contracts.signedOn', {
      date: format.date(signedAt),
      time: format.time(signedAt),
    });
    return <Callout mood="success" title={title} text={t('contracts.inVault')} />;
  }
  if (status === 'withdrawn') return <Callout mood="neutral" text={t('contracts.withdrawn')} />;
  return (
    assignment.cancelledAt !== null && <Callout mood="danger" text={t('contracts.cancelled')} />
  );
}

function Terms({ contract }: { contract: Contract }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { startAt, endAt, hourlyRateCents, address } = contract.assignment;
  return (
    <Card>
      <ContractHeading contract={contract} />
      <Divider />
      <FigureLine label={t('contracts.terms.start')} value={format.date(startAt)} />
      <FigureLine label={t('contracts.terms.end')} value={format.date(endAt)} />
      <FigureLine label={t('contracts.terms.rate')} value={format.exactMoney(hourlyRateCents)} />
      <FigureLine label={t('contracts.terms.place')} value={address} />
    </Card>
  );
}
