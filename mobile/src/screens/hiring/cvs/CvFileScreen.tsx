import type { ReactNode } from 'react';
import { cvRoutes } from '@shared/hiring/cvs/routes';
import { itemOf, useRead } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/feature';
import { RecordFile } from '../../identity/files/RecordFile';

export function CvFileScreen({ route }: ScreenProps<'CvFile'>): ReactNode {
  const { id } = route.params;
  const read = itemOf(useRead(cvRoutes.list, {}), id);
  return <RecordFile id={id} read={read} fileRoute={cvRoutes.file} />;
}
