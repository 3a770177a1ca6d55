import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/feature';
import { RecordFile } from '../files/RecordFile';
import { useApplication } from './useApplication';

export function SentCvScreen({ route }: ScreenProps<'SentCv'>): ReactNode {
  const read = useApplication(route.params.id);
  return <RecordFile read={{ ...read, data: read.data?.cv }} />;
}
