import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { z } from 'zod';
import { dayField, text } from '@shared/api/fields';
import { instantAt, wallClockIn } from '@shared/time';
import {
  checkIncident,
  MAX_ACCIDENT_LENGTH,
  MAX_WITNESS_LENGTH,
} from '@shared/work/incidents/incident';
import { incidentRoutes } from '@shared/work/incidents/routes';
import { clockText, parseClock } from '@shared/work/shifts/clock';
import {
  Button,
  Callout,
  ClockField,
  DateField,
  Field,
  FormText,
  Row,
  Screen,
  Section,
  UnsavedGuard,
} from '../../../components';
import { queueUpload } from '../../../data/uploads';
import { useFormat, useNow, useSchemaForm, useWrite } from '../../../hooks';
import { showToast } from '../../../lib/feedback';
import { dial } from '../../../lib/handoff';
import type { ScreenProps } from '../../../navigation/feature';
import { useServices } from '../../../services';
import type { FileContent } from '../../../services/files';
import { ChosenFile } from '../../identity/uploads/ChosenFile';
import { FileSources } from '../../identity/uploads/FileSources';
import { NotSent } from './NotSent';

const EMERGENCY_NUMBERS = ['15', '112'];

const formSchema = z.object({
  day: dayField,
  time: z.string(),
  text: text(MAX_ACCIDENT_LENGTH).min(1),
  witness: text(MAX_WITNESS_LENGTH),
});

export function AccidentScreen({ route, navigation }: ScreenProps<'Accident'>): ReactNode {
  const { t } = useTranslation();
  const { files } = useServices();
  const format = useFormat();
  const now = useNow();
  const assignmentId = route.params.id;
  const [today, clock] = wallClockIn(format.timeZone, now).split('T');
  const form = useSchemaForm(formSchema, { day: today, time: clock, text: '', witness: '' });
  const { control } = form;
  const day = useController({ control, name: 'day' });
  const time = useController({ control, name: 'time' });
  const [photo, setPhoto] = useState<FileContent | null>(null);
  const [sent, setSent] = useState(false);
  const scroll = useRef<ScrollView>(null);

  const report = useWrite(incidentRoutes.report, {
    about: `accident ${assignmentId}`,
    done: t('incidents.told'),
    // The photo follows in the upload queue, so that a weak signal does not hold the report back.
    async onAnswer({ id: incidentId }) {
      if (!photo) return;
      await queueUpload(files, { purpose: 'accident', incidentId }, photo).catch(() =>
        showToast('danger', t('uploads.unreadable')),
      );
    },
    onSuccess: () => setSent(true),
  });
  const failed = report.refusal !== null;
  useEffect(() => {
    if (sent) navigation.replace('Incidents');
    else if (failed) scroll.current?.scrollTo({ y: 0 });
  }, [sent, failed, navigation]);

  const submit = form.handleSubmit((typed) => {
    const minutes = parseClock(typed.time);
    if (minutes === null)
      return form.setError('time', { message: t('incidents.accident.badTime') });
    const occurredAt = instantAt(format.timeZone, typed.day, clockText(minutes));
    const body = {
      kind: 'accident',
      assignmentId,
      occurredAt,
      text: typed.text,
      witness: typed.witness,
    } as const;
    const refusal = checkIncident(body, now);
    if (refusal) form.setError('time', { message: refusal.worded(format) });
    else report.send({ body });
  });

  return (
    <Screen
      ref={scroll}
      footer={
        <Button grow label={t('incidents.accident.send')} busy={report.pending} onPress={submit} />
      }
    >
      <Emergency />
      <NotSent assignmentId={assignmentId} refusal={report.refusal} />
      <Section title={t('incidents.accident.then')} />
      <DateField
        label={t('incidents.accident.day')}
        value={day.field.value}
        error={day.fieldState.error?.message}
        onChange={day.field.onChange}
      />
      <ClockField
        label={t('incidents.accident.time')}
        value={time.field.value}
        error={time.fieldState.error?.message}
        onChangeText={time.field.onChange}
      />
      <FormText
        multiline
        control={control}
        name="text"
        label={t('incidents.accident.text')}
        hint={t('incidents.accident.textHint')}
      />
      <Field label={t('incidents.accident.photo')}>
        {photo ? (
          <ChosenFile fileName={photo.fileName} onRemove={() => setPhoto(null)} />
        ) : (
          <FileSources
            purpose="accident"
            name={t('incidents.accident.photoName')}
            onFile={setPhoto}
          />
        )}
      </Field>
      <FormText
        control={control}
        name="witness"
        label={t('incidents.accident.witness')}
        hint={t('incidents.accident.witnessHint')}
      />
      <UnsavedGuard dirty={(form.formState.isDirty || photo !== null) && !sent} />
    </Screen>
  );
}

function Emergency(): ReactNode {
  const { t } = useTranslation();
  return (
    <Callout
      mood="danger"
      icon="medkit"
      title={t('incidents.accident.emergency')}
      text={t('incidents.accident.emergencyBody')}
    >
      <Row wrap>
        {EMERGENCY_NUMBERS.map((number) => (
          <Button
            key={number}
            grow
            kind="danger"
            label={t('incidents.accident.call', { number })}
            onPress={() => dial(number)}
          />
        ))}
      </Row>
    </Callout>
  );
}
