import { useEffect, type ReactNode } from 'react';
import { usePushChoice } from '../../../data/pushChoice';
import { useProfile } from '../../../data/session';
import { useServices } from '../../../services';
import { useOpenLink } from './useOpenLink';

/** Keeps push registered for as long as its user is signed in, and opens what is tapped. */
export function PushListener(): ReactNode {
  const { push } = useServices();
  const { enabled } = usePushChoice();
  const profileId = useProfile()?.id;
  const openLink = useOpenLink();

  useEffect(() => {
    if (!push || !enabled || !profileId) return;
    void push.register().then((allowed) => allowed || usePushChoice.setState({ enabled: false }));
    return () => void push.unregister();
  }, [push, enabled, profileId]);

  useEffect(() => push?.onNotification(openLink), [push, openLink]);
  return null;
}
