import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MIMES } from '@shared/platform/files/file';
import { fileNameFor } from '@shared/platform/files/names';
import { contractRoutes } from '@shared/work/contracts/routes';
import { EmptyState, Screen, UnavailableScreen } from '../../../components';
import { useRead } from '../../../hooks';
import { confirmDone } from '../../../lib/feedback';
import type { ScreenProps } from '../../../navigation/feature';
import { FileViewer } from '../../identity/files/FileViewer';
import { UnlockGate } from '../vault/UnlockGate';
import { Signing } from './Signing';

export function ContractPdfScreen({ route, navigation }: ScreenProps<'ContractPdf'>): ReactNode {
  const { t } = useTranslation();
  const params = { id: route.params.id };
  const read = useRead(contractRoutes.read, { params });
  const contract = read.data;

  // A signature is known by the record and not by its request, whose answer may be lost.
  const [wasToSign, setWasToSign] = useState(false);
  if (contract?.status === 'toSign' && !wasToSign) setWasToSign(true);
  const justSigned = wasToSign && contract?.status === 'signed';
  const finish = useEffectEvent(() => {
    confirmDone(t('contracts.code.done'));
    navigation.popTo('Contract', params);
  });
  useEffect(() => {
    if (justSigned) finish();
  }, [justSigned]);

  if (justSigned) return null;
  if (!contract) return <UnavailableScreen read={read} />;
  if (contract.status === 'withdrawn') {
    const action = { label: t('contracts.seeAll'), onPress: () => navigation.popTo('Contracts') };
    return (
      <Screen>
        <EmptyState
          icon="close-circle"
          title={t('contracts.statuses.withdrawn')}
          body={t('contracts.withdrawn')}
          action={action}
        />
      </Screen>
    );
  }

  const fileName = fileNameFor(`${t('contracts.one')} ${contract.assignment.client}`, MIMES.pdf);
  const file = { storageKey: contract.pdfKey, fileName, mime: MIMES.pdf };
  if (contract.status === 'toSign') return <Signing contract={contract} file={file} />;
  return (
    <UnlockGate>
      <FileViewer file={file} />
    </UnlockGate>
  );
}
