import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { alertInputSchema, FREQUENCIES, type AlertInput } from '@shared/hiring/alerts/alert';
import { alertRoutes } from '@shared/hiring/alerts/routes';
import { checkCriteria } from '@shared/hiring/alerts/rules';
import {
  Button,
  Callout,
  ChipChoice,
  Field,
  FormText,
  Screen,
  UnsavedGuard,
} from '../../../components';
import { useSchemaForm, useSignedInAction, useWrite } from '../../../hooks';
import { changedFields } from '../../../lib/changedFields';
import { SectorChoices } from '../search/CriteriaChoices';
import { FilterFields, PlaceField } from '../search/CriteriaFields';
import { KeywordField } from '../search/KeywordField';
import { useCriteriaForm } from '../search/useCriteriaForm';

export function AlertForm({ id, initial }: { id: string | null; initial: AlertInput }): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(alertInputSchema, initial);
  const { values, change, page } = useCriteriaForm<AlertInput>(form);
  const { errors, isDirty, defaultValues } = form.formState;
  const [saved, setSaved] = useState(false);

  const outcome = {
    done: t('alerts.form.saved'),
    onRefusal: form.showRefusal,
    onSuccess: () => setSaved(true),
  };
  const create = useWrite(alertRoutes.create, outcome);
  const update = useWrite(alertRoutes.update, outcome);
  const save = useSignedInAction((alert: AlertInput) => {
    if (!id) return create.send({ body: alert });
    const body = changedFields(defaultValues, alert, ['location', 'area', 'lat', 'lng']);
    update.send({ params: { id }, body });
  });
  const submit = form.handleSubmit((alert) => {
    // A place that has only been typed so far is for the server to look up.
    const refusal = alert.location === '' ? checkCriteria(alert) : null;
    if (!form.showRefusal(refusal)) save(alert);
  });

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
      <KeywordField value={values} error={errors.keywords?.message} onChange={change} />
      <PlaceField value={values} error={errors.location?.message} onChange={change} />
      <FilterFields criteria={values} onChange={change} />
      <Field label={t('offers.sector')}>
        <SectorChoices criteria={values} onChange={change} />
      </Field>
      <UnsavedGuard dirty={isDirty} saved={saved} />
    </Screen>
  );
}
