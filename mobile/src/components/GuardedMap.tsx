import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useServices } from '../services';
import type { PinMapProps } from '../services/map';

/** The map service, if there is one. A map that crashes has failed, and the screen carries on. */
export function GuardedMap(props: PinMapProps): ReactNode {
  const { PinMap } = useServices();
  return (
    <ErrorBoundary fallback={null} onError={props.onFail}>
      {PinMap && <PinMap {...props} />}
    </ErrorBoundary>
  );
}
