import { useEffect, type ReactNode } from 'react';
import { useOnline } from '../../../data/connection';
import { sendDrafts, useDrafts } from '../../../data/diaryDrafts';
import { useSession } from '../../../data/session';
import { showRefusal } from '../../../lib/feedback';

const RETRY_EVERY_MS = 30_000;

export function DraftSender(): ReactNode {
  const drafts = useDrafts();
  const online = useOnline();
  const token = useSession((session) => session.token);

  useEffect(() => {
    if (!token || !online || Object.keys(drafts).length === 0) return;
    void sendDrafts(token).then((refusal) => refusal && showRefusal(refusal));
    const timer = setInterval(() => void sendDrafts(token), RETRY_EVERY_MS);
    return () => clearInterval(timer);
  }, [drafts, online, token]);

  return null;
}
