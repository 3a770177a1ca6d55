import type { ReactNode } from 'react';
import { incidentRoutes } from '@shared/work/incidents/routes';
import { useRead } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/feature';
import { FileScreen } from '../../identity/files/FileScreen';

export function AccidentPhotoScreen({ route }: ScreenProps<'AccidentPhoto'>): ReactNode {
  return <FileScreen read={useRead(incidentRoutes.photo, { params: { id: route.params.id } })} />;
}
