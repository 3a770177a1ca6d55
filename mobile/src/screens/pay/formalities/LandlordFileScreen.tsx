import type { ReactNode } from 'react';
import { LANDLORD_FILE_NAME } from '@shared/pay/formalities/formalities';
import { formalityRoutes } from '@shared/pay/formalities/routes';
import { UnavailableScreen } from '../../../components';
import { useFormat, useRead } from '../../../hooks';
import { FileViewer } from '../../identity/files/FileViewer';

export function LandlordFileScreen(): ReactNode {
  const fileName = LANDLORD_FILE_NAME[useFormat().language];
  const read = useRead(formalityRoutes.read, {});
  if (!read.data) return <UnavailableScreen read={read} />;

  const madeBy = formalityRoutes.landlordFile;
  const storageKey = read.data.landlordFile.fingerprint;
  return <FileViewer file={{ storageKey, madeBy, fileName, mime: madeBy.produces }} />;
}
