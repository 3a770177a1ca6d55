import { useRoute } from '@react-navigation/native';
import { createElement, useState, type ComponentType, type ReactNode } from 'react';
import { useSession } from '../data/session';
import type { Gates, Destination } from './feature';

/** Every screen is mounted through this, so a deep link passes the same gate as a tap. */
export function guarded<Props extends object>(
  { getComponent, access }: Destination<Props>,
  gates: Gates,
): ComponentType<Props> {
  function Content(props: Props): ReactNode {
    const [component] = useState(getComponent);
    return createElement(component, props);
  }

  if (access === 'public') return Content;
  return function Guarded(props: Props): ReactNode {
    const profileId = useSession(({ profile }) => profile?.id);
    const workerRef = useSession(({ profile }) => profile?.workerRef);
    // A link to another record reuses the open screen, which must not act on it with the old state.
    const key = JSON.stringify([access === 'worker' ? workerRef : profileId, useRoute().params]);
    if (!profileId) return <gates.account />;
    if (access === 'worker' && !workerRef) return <gates.worker />;
    return <Content key={key} {...props} />;
  };
}
