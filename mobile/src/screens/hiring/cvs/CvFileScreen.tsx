import type { ReactNode } from 'react';
import { cvRoutes } from '@shared/hiring/cvs/routes';
import { itemOf, useRead } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/feature';
import { FileScreen } from '../../identity/files/FileScreen';

export function CvFileScreen({ route }: ScreenProps<'CvFile'>): ReactNode {
  const { id } = route.params;
  const read = itemOf(useRead(cvRoutes.list, {}), id);
  return <FileScreen read={read} />;
}
