import type { ComponentType, ReactNode } from 'react';
import { useSession } from '../data/session';
import { SignInPrompt } from '../screens/accounts/SignInPrompt';
import { LinkPrompt } from '../screens/workers/LinkPrompt';
import type { Destination } from './feature';

/** Every screen is mounted through this, so a deep link passes the same gate as a tap. */
export function guarded<Props extends object>({
  component: Content,
  access,
}: Destination<Props>): ComponentType<Props> {
  if (access === 'public') return Content;
  return function Guarded(props: Props): ReactNode {
    const profileId = useSession(({ profile }) => profile?.id);
    const workerRef = useSession(({ profile }) => profile?.workerRef);
    if (!profileId) return <SignInPrompt />;
    if (access === 'account') return <Content key={profileId} {...props} />;
    return workerRef ? <Content key={workerRef} {...props} /> : <LinkPrompt />;
  };
}
