import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Refusal } from '@shared/api/refusal';
import { Button, Callout, Card, IconButton, ProgressBar, Summary } from '../../components';
import { asRefusal, isTransient } from '../../data/api';
import { useOnline } from '../../data/connection';
import { uploadFile } from '../../data/transfers';
import { useFormat } from '../../hooks';
import { useServices } from '../../services';
import type { FileContent } from '../../services/files';

interface AttemptProps {
  file: FileContent;
  onStored(storageKey: string): void;
}

/** Sends a form's file, and starts again whenever the network comes back. */
export function AttachmentUpload({
  stored,
  onRemove,
  ...upload
}: AttemptProps & { stored: boolean; onRemove(): void }): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const [attempt, setAttempt] = useState(0);
  const waiting = online ? null : t('uploads.waitingForNetwork');
  return (
    <Card>
      <Summary
        icon="document-text"
        title={upload.file.fileName}
        subtitle={stored ? t('leave.attachment.ready') : waiting}
      >
        <IconButton icon="close" label={t('leave.attachment.remove')} onPress={onRemove} />
      </Summary>
      {online && !stored && (
        <Attempt key={attempt} {...upload} onRetry={() => setAttempt(attempt + 1)} />
      )}
    </Card>
  );
}

function Attempt({ file, onStored, onRetry }: AttemptProps & { onRetry(): void }): ReactNode {
  const { t } = useTranslation();
  const { files } = useServices();
  const format = useFormat();
  const [progress, setProgress] = useState(0);
  const [refusal, setRefusal] = useState<Refusal | null>(null);

  useEffect(() => {
    const line = new AbortController();
    uploadFile(files, 'leave', file, { signal: line.signal, onProgress: setProgress }).then(
      ({ storageKey }) => line.signal.aborted || onStored(storageKey),
      (error: unknown) => line.signal.aborted || setRefusal(asRefusal(error)),
    );
    return () => line.abort();
  }, [files, file, onStored]);

  if (!refusal) return <ProgressBar label={file.fileName} progress={progress} />;
  return (
    <Callout mood="danger" text={refusal.worded(format)}>
      {isTransient(refusal) && (
        <Button kind="outlined" label={t('common.retry')} onPress={onRetry} />
      )}
    </Callout>
  );
}
