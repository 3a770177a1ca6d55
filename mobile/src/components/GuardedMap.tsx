import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useServices } from '../services';
import type { PinMapProps } from '../services/map';
import { useTheme } from '../theme';

/** The map service, if there is one. A map that crashes has failed, and the screen carries on. */
export function GuardedMap(props: Omit<PinMapProps, 'theme'>): ReactNode {
  const { PinMap } = useServices();
  const theme = useTheme();
  return (
    <ErrorBoundary fallback={null} onError={props.onFail}>
      {PinMap && <PinMap {...props} theme={theme} />}
    </ErrorBoundary>
  );
}
