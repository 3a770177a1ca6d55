import type { ReactNode } from 'react';
import type { ScreenProps } from '../../../navigation/feature';
import { FileScreen } from '../../identity/files/FileScreen';
import { useApplication } from './useApplication';

export function SentCvScreen({ route }: ScreenProps<'SentCv'>): ReactNode {
  const { id } = route.params;
  const application = useApplication(id);
  const read = { ...application, data: application.data?.cv };
  return <FileScreen read={read} />;
}
