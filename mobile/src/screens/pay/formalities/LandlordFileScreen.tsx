import type { ReactNode } from 'react';
import { LANDLORD_FILE_NAME } from '@shared/pay/formalities/formalities';
import { formalityRoutes } from '@shared/pay/formalities/routes';
import { useFormat } from '../../../hooks';
import { FileViewer } from '../../identity/files/FileViewer';

export function LandlordFileScreen(): ReactNode {
  const route = formalityRoutes.landlordFile;
  const fileName = LANDLORD_FILE_NAME[useFormat().language];
  return <FileViewer file={{ route, fileName, mime: route.produces }} />;
}
