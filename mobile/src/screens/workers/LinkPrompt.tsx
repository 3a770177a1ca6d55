import type { ReactNode } from 'react';
import { commonRefusals } from '@shared/api/refusals';
import { EmptyState, Screen } from '../../components';
import { useFormat } from '../../hooks';

export function LinkPrompt(): ReactNode {
  return (
    <Screen>
      <EmptyState icon="link" title={commonRefusals.not_linked().worded(useFormat())} />
    </Screen>
  );
}
