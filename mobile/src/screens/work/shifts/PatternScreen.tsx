import type { ReactNode } from 'react';
import { UnavailableScreen } from '../../../components';
import type { ScreenProps } from '../../../navigation/feature';
import { useAssignment } from '../assignments/useAssignment';
import { PatternForm } from './PatternForm';

export function PatternScreen({ route }: ScreenProps<'ShiftPattern'>): ReactNode {
  const read = useAssignment(route.params.id);
  return read.data ? <PatternForm assignment={read.data} /> : <UnavailableScreen read={read} />;
}
