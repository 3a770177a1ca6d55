import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LEAVE_TYPES, leaveInputSchema, type Absence } from '@shared/work/leave/leave';
import { leaveRoutes } from '@shared/work/leave/routes';
import { checkLeave } from '@shared/work/leave/rules';
import {
  Button,
  Callout,
  Card,
  ChipChoice,
  Field,
  IconButton,
  RangeFields,
  Screen,
  Summary,
  UnsavedGuard,
} from '../../../components';
import { queueUpload, useUploads } from '../../../data/uploads';
import { usePages, useSchemaForm, useWrite } from '../../../hooks';
import { showToast } from '../../../lib/feedback';
import { useServices } from '../../../services';
import type { FileContent } from '../../../services/files';
import { FileSources } from '../../identity/uploads/FileSources';

export function LeaveFormScreen(): ReactNode {
  const { t } = useTranslation();
  const { files } = useServices();
  const form = useSchemaForm(leaveInputSchema, {
    type: 'paid',
    from: '',
    to: '',
    attachmentKey: null,
  });
  const { control, formState, showRefusal } = form;
  const type = useController({ control, name: 'type', rules: { deps: ['attachmentKey'] } }).field;
  const attachment = useController({ control, name: 'attachmentKey' });
  const [file, setFile] = useState<FileContent | null>(null);
  const [saved, setSaved] = useState(false);
  const sent = usePages(leaveRoutes.list, {}).data ?? [];
  const waiting = useUploads('leave')
    .filter(({ refusal }) => !refusal)
    .map(({ absence }) => ({ ...absence, status: 'pending' as const }));

  const request = useWrite(leaveRoutes.request, {
    done: t('common.request.sent'),
    onRefusal: showRefusal,
    onSuccess: () => setSaved(true),
  });
  // With a file, the whole request joins the upload queue, which outlasts a lost signal.
  const queue = useMutation({
    gcTime: 0,
    mutationFn: (chosen: { absence: Absence; file: FileContent }) =>
      queueUpload(files, { purpose: 'leave', absence: chosen.absence }, chosen.file),
    onSuccess: () => setSaved(true),
    onError: () => showToast('danger', t('uploads.unreadable')),
  });

  const submit = form.handleSubmit((absence) => {
    if (showRefusal(checkLeave({ ...absence, attached: file !== null }, [...sent, ...waiting])))
      return;
    if (file) queue.mutate({ absence, file });
    else request.send({ body: absence });
  });

  function attach(chosen: FileContent): void {
    form.clearErrors('attachmentKey');
    setFile(chosen);
  }

  const sick = type.value === 'sick';
  return (
    <Screen
      footer={
        <Button
          grow
          label={t('common.request.send')}
          busy={request.pending || queue.isPending}
          onPress={submit}
        />
      }
    >
      <ChipChoice
        showLabel
        label={t('leave.type')}
        options={LEAVE_TYPES}
        labelOf={(option) => t(`leave.types.${option}`)}
        value={type.value}
        onChange={(option) => type.onChange(option)}
      />
      <RangeFields control={control} />
      {sick && <Callout mood="info" text={t('leave.sickNote')} />}
      <Field
        label={t(sick ? 'leave.attachment.required' : 'leave.attachment.optional')}
        error={attachment.fieldState.error?.message}
      >
        {file ? (
          <Card>
            <Summary
              icon="document-text"
              title={file.fileName}
              subtitle={t('leave.attachment.ready')}
            >
              <IconButton
                icon="close"
                label={t('leave.attachment.remove')}
                onPress={() => setFile(null)}
              />
            </Summary>
          </Card>
        ) : (
          <FileSources purpose="leave" name={t('leave.attachment.name')} onFile={attach} />
        )}
      </Field>
      <UnsavedGuard dirty={formState.isDirty || file !== null} saved={saved} />
    </Screen>
  );
}
