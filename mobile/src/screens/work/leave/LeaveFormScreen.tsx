import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { shiftDay } from '@shared/time';
import { LEAVE_TYPES, leaveInputSchema, type Absence } from '@shared/work/leave/leave';
import { leaveRoutes } from '@shared/work/leave/routes';
import { checkLeave } from '@shared/work/leave/rules';
import { Button, Callout, ChipChoice, Field, RangeFields, Screen } from '../../../components';
import { useUploads } from '../../../data/uploads';
import { useOnEdit, usePages, useSchemaForm, useToday, useWrite } from '../../../hooks';
import { showToast } from '../../../lib/feedback';
import type { ScreenProps } from '../../../navigation/feature';
import { useServices } from '../../../services';
import type { FileContent } from '../../../services/files';
import { ChosenFile } from '../../identity/uploads/ChosenFile';
import { FileSources } from '../../identity/uploads/FileSources';
import { useDateCheck } from '../availability/useDateCheck';
import {
  attachToDraft,
  BLANK_DRAFT,
  changeDraft,
  discardDraft,
  queueDraft,
  useLeaveDraft,
} from './draft';

/** An absence is often reported afterwards, but seldom later than this. */
const USUAL_DELAY_DAYS = 30;

export function LeaveFormScreen({ navigation }: ScreenProps<'LeaveForm'>): ReactNode {
  const { t } = useTranslation();
  const { files } = useServices();
  const { absence: begun, attachment: file } = useLeaveDraft() ?? BLANK_DRAFT;
  const form = useSchemaForm(leaveInputSchema, { ...begun, attachmentKey: null });
  useOnEdit(form, ({ type, from, to }) => void changeDraft(files, { absence: { type, from, to } }));
  const dateCheck = useDateCheck(shiftDay(useToday(), -USUAL_DELAY_DAYS));
  const { control, showRefusal } = form;
  const type = useController({ control, name: 'type', rules: { deps: ['attachmentKey'] } }).field;
  const attachment = useController({ control, name: 'attachmentKey' });
  const sent = usePages(leaveRoutes.list, {}).data ?? [];
  const waiting = useUploads('leave')
    .filter(({ refusal }) => !refusal)
    .map(({ absence }) => ({ ...absence, status: 'pending' as const }));

  const request = useWrite(leaveRoutes.request, {
    done: t('common.request.sent'),
    onRefusal: showRefusal,
    onAnswer: () => discardDraft(files),
    onSuccess: navigation.goBack,
  });
  const queue = useMutation({
    mutationFn: (absence: Absence) => queueDraft(files, absence),
    onError: () => showToast('danger', t('uploads.unreadable')),
  });

  const submit = form.handleSubmit((absence) => {
    if (showRefusal(checkLeave({ ...absence, attached: file !== null }, [...sent, ...waiting])))
      return;
    dateCheck.before(absence, () => {
      if (file) queue.mutate(absence, { onSuccess: () => navigation.goBack() });
      else request.send({ body: absence });
    });
  });

  function attach(chosen: FileContent): Promise<void> {
    form.clearErrors('attachmentKey');
    return attachToDraft(files, chosen);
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
          <ChosenFile
            fileName={file.fileName}
            note={t('leave.attachment.ready')}
            onRemove={() => changeDraft(files, { attachment: null })}
          />
        ) : (
          <FileSources purpose="leave" name={t('leave.attachment.name')} onFile={attach} />
        )}
      </Field>
      {dateCheck.dialog}
    </Screen>
  );
}
