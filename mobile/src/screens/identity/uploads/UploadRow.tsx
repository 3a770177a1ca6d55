import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Callout,
  Card,
  ConfirmDialog,
  IconButton,
  ProgressBar,
  Summary,
  type IconName,
} from '../../../components';
import { useOnline } from '../../../data/connection';
import { readRefusal } from '../../../data/refusals';
import { cancelUpload, retryUpload, useSending, type Upload } from '../../../data/uploads';
import { useFormat } from '../../../hooks';
import { useServices } from '../../../services';

/** Refusals that the user can lift, so that pages need not be photographed again. */
const LIFTABLE = ['cv_limit', 'certificate_limit', 'storage_full', 'leave_overlap', 'not_linked'];

interface Props {
  upload: Upload;
  icon?: IconName;
  title?: string;
  /** What giving it up would lose, where that is more than a file. */
  loss?: string;
  /** A way out of a refusal. */
  remedy?: ReactNode;
}

/** One unfinished upload: its progress or its refusal, and the ways to retry and to cancel. */
export function UploadRow({
  upload,
  icon = 'document-text',
  title = upload.fileName,
  loss,
  remedy,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { files } = useServices();
  const format = useFormat();
  const online = useOnline();
  const sending = useSending((state) => (state.id === upload.id ? state : null));
  const [cancelling, setCancelling] = useState(false);

  const refusal = upload.refusal && readRefusal(upload.refusal.status, upload.refusal);
  const progress = sending?.progress ?? 0;
  const mayRetry = refusal ? LIFTABLE.includes(refusal.code) : online && sending?.failed;
  const { cancelled } = upload;
  const losesNothing = cancelled || (refusal && !mayRetry && !loss);
  const cancel = (): void => void cancelUpload(files, upload.id);

  function stage(): string {
    if (cancelled) return t(refusal ? 'uploads.cancel.arrived' : 'uploads.cancel.checking');
    if (refusal) return t('uploads.refused');
    if (!online) return t('uploads.waitingForNetwork');
    if (!sending) return t('uploads.queued');
    if (sending.failed) return t('uploads.interrupted');
    return t('uploads.sending', { percent: Math.round(100 * progress) });
  }

  return (
    <Card>
      <Summary icon={icon} title={title} subtitle={stage()}>
        {(refusal || !cancelled) && (
          <IconButton
            icon="close"
            label={t(refusal ? 'uploads.dismiss' : 'uploads.cancel.of', { name: title })}
            onPress={losesNothing ? cancel : () => setCancelling(true)}
          />
        )}
      </Summary>
      {refusal && <Callout mood={cancelled ? 'warning' : 'danger'} text={refusal.worded(format)} />}
      {!cancelled && (refusal ? remedy : <ProgressBar label={title} progress={progress} />)}
      {mayRetry && (
        <Button kind="outlined" label={t('common.retry')} onPress={() => retryUpload(upload)} />
      )}
      <ConfirmDialog
        destructive
        visible={cancelling}
        title={t('uploads.cancel.title')}
        body={loss ?? t('uploads.cancel.body')}
        confirm={t('uploads.cancel.confirm')}
        cancel={t('uploads.cancel.keep')}
        onConfirm={cancel}
        onClose={() => setCancelling(false)}
      />
    </Card>
  );
}
