import { t } from 'i18next';
import { useEffect, useRef, type ReactNode } from 'react';
import { MINUTE_MS } from '@shared/time';
import { useOnline } from '../../../data/connection';
import { sendUpload } from '../../../data/sendUpload';
import { useSession } from '../../../data/session';
import {
  forgetStrayFiles,
  retryUpload,
  useSending,
  useUploads,
  type Upload,
} from '../../../data/uploads';
import { confirmDone, showToast } from '../../../lib/feedback';
import { useServices } from '../../../services';

const FIRST_RETRY_MS = 1000;
const LAST_RETRY_MS = 5 * MINUTE_MS;

function announce({ purpose, fileName, cancelled, refusal }: Upload): void {
  if (cancelled) showToast('warning', t('uploads.cancel.tooLate', { name: fileName }));
  else if (refusal) showToast('danger', t('uploads.failed', { name: fileName }));
  else confirmDone(t(purpose === 'leave' ? 'common.request.sent' : 'uploads.done'));
}

/** Sends the signed-in user's uploads, one at a time. Cancelling one or signing out hangs up. */
export function UploadRunner(): ReactNode {
  const { files } = useServices();
  const token = useSession((session) => session.token);
  const online = useOnline();
  const next = useUploads().find((upload) => !upload.refusal);
  const id = next?.id;
  const attempt = useSending((sending) => sending.attempt);
  const failed = useSending((sending) => sending.failed && sending.id === id);
  const retryMs = useRef(FIRST_RETRY_MS);

  useEffect(() => {
    void files.discardAll();
    void forgetStrayFiles(files);
  }, [files]);

  useEffect(() => {
    retryMs.current = FIRST_RETRY_MS;
  }, [id]);

  useEffect(() => {
    if (!id || !token) return;
    const controller = new AbortController();
    void sendUpload(files, id, { token, signal: controller.signal }).then(
      (ended) => ended && announce(ended),
    );
    return () => controller.abort();
  }, [files, id, token, attempt]);

  useEffect(() => {
    if (!next || !failed || !online) return;
    const timer = setTimeout(() => {
      retryMs.current = Math.min(2 * retryMs.current, LAST_RETRY_MS);
      retryUpload(next);
    }, retryMs.current);
    return () => clearTimeout(timer);
  }, [next, failed, online, attempt]);

  return null;
}
