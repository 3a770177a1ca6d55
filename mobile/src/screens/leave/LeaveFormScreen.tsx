import { useCallback, useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LEAVE_TYPES, leaveInputSchema } from '@shared/leave/leave';
import { leaveRoutes } from '@shared/leave/routes';
import { checkLeave } from '@shared/leave/rules';
import { Button, Callout, ChipChoice, Field, Screen, UnsavedGuard } from '../../components';
import { usePages, useSchemaForm, useWrite } from '../../hooks';
import type { FileContent } from '../../services/files';
import { RangeFields } from '../availability/RangeFields';
import { FileSources } from '../uploads/FileSources';
import { AttachmentUpload } from './AttachmentUpload';

export function LeaveFormScreen(): ReactNode {
  const { t } = useTranslation();
  const { control, formState, handleSubmit, setValue, showRefusal } = useSchemaForm(
    leaveInputSchema,
    {
      type: 'paid',
      from: '',
      to: '',
      attachmentKey: null,
    },
  );
  const type = useController({ control, name: 'type', rules: { deps: ['attachmentKey'] } }).field;
  const attachment = useController({ control, name: 'attachmentKey' });
  const [file, setFile] = useState<FileContent | null>(null);
  const [saved, setSaved] = useState(false);
  const others = usePages(leaveRoutes.list, {}).data ?? [];
  const request = useWrite(leaveRoutes.request, {
    done: t('leave.sent'),
    onRefusal: showRefusal,
    onSuccess: () => setSaved(true),
  });

  const attach = useCallback(
    (key: string | null) => setValue('attachmentKey', key, { shouldValidate: true }),
    [setValue],
  );
  const submit = handleSubmit((body) => {
    if (!showRefusal(checkLeave(body, others))) request.send({ body });
  });

  function choose(chosen: FileContent | null): void {
    attach(null);
    setFile(chosen);
  }

  const sick = type.value === 'sick';
  const uploading = file !== null && !attachment.field.value;
  return (
    <Screen
      footer={
        <Button
          grow
          label={t('leave.send')}
          disabled={uploading}
          busy={request.pending}
          onPress={submit}
        />
      }
    >
      <Field label={t('leave.type')}>
        <ChipChoice
          label={t('leave.type')}
          options={LEAVE_TYPES}
          labelOf={(option) => t(`leave.types.${option}`)}
          value={type.value}
          onChange={(option) => type.onChange(option)}
        />
      </Field>
      <RangeFields control={control} />
      {sick && <Callout mood="info" text={t('leave.sickNote')} />}
      <Field
        label={t(sick ? 'leave.attachment.required' : 'leave.attachment.optional')}
        error={attachment.fieldState.error?.message}
      >
        {file ? (
          <AttachmentUpload
            file={file}
            stored={!uploading}
            onStored={attach}
            onRemove={() => choose(null)}
          />
        ) : (
          <FileSources purpose="leave" name={t('leave.attachment.name')} onFile={choose} />
        )}
      </Field>
      <UnsavedGuard dirty={formState.isDirty || file !== null} saved={saved} />
    </Screen>
  );
}
