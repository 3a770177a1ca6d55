import type { ReactNode } from 'react';
import { cvRoutes } from '@shared/cvs/routes';
import { itemOf, useRead } from '../../hooks';
import type { ScreenProps } from '../../navigation/feature';
import { RecordFile } from '../files/RecordFile';

export function CvFileScreen({ route }: ScreenProps<'CvFile'>): ReactNode {
  return <RecordFile read={itemOf(useRead(cvRoutes.list, {}), route.params.id)} />;
}
