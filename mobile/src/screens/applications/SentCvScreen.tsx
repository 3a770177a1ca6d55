import type { ReactNode } from 'react';
import { Screen, Unavailable } from '../../components';
import type { ScreenProps } from '../../navigation/feature';
import { FileViewer } from '../files/FileViewer';
import { useApplication } from './useApplication';

export function SentCvScreen({ route }: ScreenProps<'SentCv'>): ReactNode {
  const read = useApplication(route.params.id);
  if (read.data) return <FileViewer file={read.data.cv} />;
  return (
    <Screen>
      <Unavailable read={read} />
    </Screen>
  );
}
