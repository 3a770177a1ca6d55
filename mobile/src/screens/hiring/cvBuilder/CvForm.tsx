import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { cvBuilderRoutes, cvInputSchema } from '@shared/hiring/cvBuilder/builder';
import type { CvContent } from '@shared/hiring/cvs/content';
import { cvRoutes } from '@shared/hiring/cvs/routes';
import { Button, FormText, Screen, Section, UnsavedGuard } from '../../../components';
import { addToList } from '../../../data/answers';
import { useSchemaForm, useWrite } from '../../../hooks';
import { showToast } from '../../../lib/feedback';
import { JobFields } from './JobFields';

const LISTS = ['certificates', 'education', 'skills'] as const;

export function CvForm({ draft, children }: { draft: CvContent; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, showRefusal, reset, formState } = useSchemaForm(
    cvInputSchema,
    draft,
  );
  const [saved, setSaved] = useState(false);

  // The phone's copy of the draft comes first, and the server's may know of a newer certificate.
  const adopt = useEffectEvent((fresh: CvContent) => formState.isDirty || reset(fresh));
  useEffect(() => void adopt(draft), [draft]);

  // The form is long, so the field at fault may be out of view.
  function pointOutFault(): true {
    showToast('danger', t('cvBuilder.faulty'));
    return true;
  }

  const build = useWrite(cvBuilderRoutes.build, {
    done: t('cvBuilder.done'),
    onRefusal: (refusal) => showRefusal(refusal) && pointOutFault(),
    onAnswer: (cv) => addToList(cvRoutes.list, {}, cv),
    onSuccess: () => setSaved(true),
  });
  const submit = handleSubmit((body) => build.send({ body }), pointOutFault);

  return (
    <Screen
      footer={<Button grow label={t('cvBuilder.build')} busy={build.pending} onPress={submit} />}
    >
      <UnsavedGuard dirty={formState.isDirty} saved={saved} />
      {children}
      <FormText
        control={control}
        name="headline"
        label={t('cvBuilder.headline')}
        placeholder={t('cvBuilder.examples.headline')}
      />
      <JobFields control={control} />
      {LISTS.map((name) => (
        <FormText
          key={name}
          control={control}
          name={name}
          multiline
          label={t(`cvBuilder.${name}`)}
          placeholder={t(`cvBuilder.examples.${name}`)}
          hint={t('cvBuilder.onePerLine')}
        />
      ))}
      <Section title={t('cvBuilder.contact')}>
        <FormText
          control={control}
          name="name"
          label={t('cvBuilder.name')}
          autoCapitalize="words"
        />
        <FormText
          control={control}
          name="phone"
          nullable
          label={t('cvBuilder.phone')}
          inputMode="tel"
          autoComplete="tel"
        />
        <FormText
          control={control}
          name="email"
          label={t('cvBuilder.email')}
          inputMode="email"
          autoCapitalize="none"
        />
        <FormText control={control} name="city" label={t('cvBuilder.city')} />
      </Section>
    </Screen>
  );
}
