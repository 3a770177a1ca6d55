import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { commonRefusals } from '@shared/api/refusals';
import { MIMES } from '@shared/platform/files/file';
import { fileNameFor } from '@shared/platform/files/names';
import { MenuRow, UnavailableScreen } from '../../../components';
import type { ScreenProps } from '../../../navigation/feature';
import { FileViewer } from '../../identity/files/FileViewer';
import { useContract } from './useContract';

export function CertificateScreen({ route }: ScreenProps<'ContractCertificate'>): ReactNode {
  const { t } = useTranslation();
  const read = useContract(route.params.id);
  if (!read.data) return <UnavailableScreen read={read} />;

  const { certificateKey: storageKey, assignment } = read.data;
  if (!storageKey)
    return <UnavailableScreen read={{ ...read, error: commonRefusals.not_found() }} />;

  const fileName = fileNameFor(`${t('contracts.certificate')} ${assignment.client}`, MIMES.pdf);
  return <FileViewer file={{ storageKey, fileName, mime: MIMES.pdf }} />;
}

export function CertificateRow({ contractId: id }: { contractId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <MenuRow
      icon="ribbon"
      title={t('contracts.certificate')}
      onPress={() => navigation.navigate('ContractCertificate', { id })}
    />
  );
}
