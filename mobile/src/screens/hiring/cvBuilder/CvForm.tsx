import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Refusal } from '@shared/api/refusal';
import { cvBuilderRoutes, cvInputSchema } from '@shared/hiring/cvBuilder/builder';
import { cvContentSchema, type CvContent } from '@shared/hiring/cvs/content';
import { cvRoutes } from '@shared/hiring/cvs/routes';
import { Button, Callout, ConfirmButton, Screen } from '../../../components';
import { addToList } from '../../../data/answers';
import { useOnEdit, useSchemaForm, useWrite } from '../../../hooks';
import { showToast } from '../../../lib/feedback';
import { NEW_CV, useCvDrafts } from '../cvs/drafts';
import { keepOneDefault } from '../cvs/keepOneDefault';
import { CvFields } from './CvFields';
import { CvPreview } from './CvPreview';

interface Props {
  /** The CV that is edited, if it is not a new one. */
  id?: string;
  /** What the form holds until something is typed. */
  start: CvContent;
  children: ReactNode;
}

/** Whatever is typed is kept as a draft, so leaving the form asks nothing and loses nothing. */
export function CvForm({ id, start, children }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const key = id ?? NEW_CV;
  const [resumed, setResumed] = useState(() => useCvDrafts.getState()[key]);
  const [previewed, setPreviewed] = useState<CvContent | null>(null);
  const form = useSchemaForm(cvInputSchema, resumed ?? start);
  const dropDraft = (): Promise<void> => useCvDrafts.remove(key);

  const startText = JSON.stringify(cvContentSchema.parse(start));
  useOnEdit(form, (values) => {
    const typed = cvContentSchema.parse(values);
    void (JSON.stringify(typed) === startText ? dropDraft() : useCvDrafts.put(key, typed));
  });

  // The phone's copy of `start` comes first, and the server's may know of a newer certificate.
  const adopt = useEffectEvent(() => key in useCvDrafts.getState() || form.reset(start));
  useEffect(() => void adopt(), [startText]);

  function startAgain(): void {
    form.reset(start);
    setResumed(undefined);
  }

  // The form is long, so the field at fault may be out of view.
  function pointOutFault(): true {
    showToast('danger', t('cvBuilder.faulty'));
    return true;
  }

  const saving = {
    onRefusal: (refusal: Refusal) => form.showRefusal(refusal) && pointOutFault(),
    onSuccess: () => navigation.goBack(),
  };
  const build = useWrite(cvBuilderRoutes.build, {
    ...saving,
    done: t('cvBuilder.done'),
    async onAnswer(cv) {
      addToList(cvRoutes.list, {}, cv);
      keepOneDefault(cv);
      await dropDraft();
    },
  });
  const rewrite = useWrite(cvBuilderRoutes.rewrite, {
    ...saving,
    about: id,
    done: t('cvs.updated'),
    onAnswer: dropDraft,
  });
  const submit = form.handleSubmit(
    (body) => (id ? rewrite.send({ params: { id }, body }) : build.send({ body })),
    pointOutFault,
  );

  const footer = (
    <>
      <Button
        kind="outlined"
        icon="eye-outline"
        label={t('cvBuilder.preview')}
        onPress={() => setPreviewed(cvContentSchema.parse(form.getValues()))}
      />
      <Button
        grow
        label={t(id ? 'common.save' : 'cvBuilder.build')}
        busy={build.pending || rewrite.pending}
        onPress={submit}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      {children}
      {resumed && (
        <Callout mood="info" text={t('cvBuilder.draft.resumed')}>
          <ConfirmButton
            destructive
            kind="outlined"
            label={t('cvBuilder.draft.startAgain')}
            title={t('cvBuilder.draft.discardTitle')}
            body={t('cvBuilder.draft.discardBody')}
            confirm={t('cvBuilder.draft.discard')}
            onConfirm={startAgain}
          />
        </Callout>
      )}
      <CvFields control={form.control} />
      {previewed && <CvPreview content={previewed} onClose={() => setPreviewed(null)} />}
    </Screen>
  );
}
