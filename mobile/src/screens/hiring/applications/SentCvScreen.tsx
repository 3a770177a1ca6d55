import type { ReactNode } from 'react';
import { applicationRoutes } from '@shared/hiring/applications/routes';
import type { ScreenProps } from '../../../navigation/feature';
import { RecordFile } from '../../identity/files/RecordFile';
import { useApplication } from './useApplication';

export function SentCvScreen({ route }: ScreenProps<'SentCv'>): ReactNode {
  const { id } = route.params;
  const application = useApplication(id);
  const read = { ...application, data: application.data?.cv };
  return <RecordFile id={id} read={read} fileRoute={applicationRoutes.cvFile} />;
}
