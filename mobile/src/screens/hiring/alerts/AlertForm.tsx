import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { alertInputSchema, FREQUENCIES, type AlertInput } from '@shared/hiring/alerts/alert';
import { alertRoutes } from '@shared/hiring/alerts/routes';
import { checkCriteria } from '@shared/hiring/alerts/rules';
import { Button, Callout, ChipChoice, FormText, Screen, UnsavedGuard } from '../../../components';
import { useSchemaForm, useSignedInAction, useWrite } from '../../../hooks';
import { CriteriaFields } from '../search/CriteriaFields';
import { KeywordField } from '../search/KeywordField';

export function AlertForm({ id, initial }: { id: string | null; initial: AlertInput }): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(alertInputSchema, initial);
  const values = useWatch({ control: form.control }) as AlertInput;
  const { errors, isDirty, submitCount } = form.formState;
  const [saved, setSaved] = useState(false);

  const outcome = {
    done: t('alerts.form.saved'),
    onRefusal: form.showRefusal,
    onSuccess: () => setSaved(true),
  };
  const create = useWrite(alertRoutes.create, outcome);
  const update = useWrite(alertRoutes.update, outcome);
  const save = useSignedInAction((body: AlertInput) =>
    id ? update.send({ params: { id }, body }) : create.send({ body }),
  );
  const submit = form.handleSubmit((body) => form.showRefusal(checkCriteria(body)) || save(body));

  // Every error shows at the top, and the form is longer than the screen.
  const page = useRef<ScrollView>(null);
  const refused = Object.keys(errors).length > 0;
  useEffect(() => {
    if (refused) page.current?.scrollTo({ y: 0 });
  }, [refused, submitCount]);

  function change(changes: Partial<AlertInput>): void {
    form.clearErrors('keywords');
    for (const [name, value] of Object.entries(changes)) {
      form.setValue(name as keyof AlertInput, value, { shouldDirty: true });
    }
  }

  return (
    <Screen
      ref={page}
      footer={
        <Button
          grow
          label={t('common.save')}
          busy={create.pending || update.pending}
          onPress={submit}
        />
      }
    >
      {errors.active?.message ? <Callout mood="danger" text={errors.active.message} /> : null}
      <FormText control={form.control} name="name" label={t('alerts.form.name')} />
      <ChipChoice
        showLabel
        label={t('alerts.form.frequency')}
        options={FREQUENCIES}
        labelOf={(frequency) => t(`alerts.frequencies.${frequency}`)}
        value={values.frequency}
        onChange={(frequency) => change({ frequency })}
      />
      <KeywordField
        value={values.keywords}
        error={errors.keywords?.message}
        onChange={(keywords) => change({ keywords })}
      />
      <CriteriaFields criteria={values} placeError={errors.location?.message} onChange={change} />
      <UnsavedGuard dirty={isDirty} saved={saved} />
    </Screen>
  );
}
