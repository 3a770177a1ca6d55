import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Cv } from '@shared/hiring/cvs/cv';
import { cvRoutes } from '@shared/hiring/cvs/routes';
import { withoutExtension } from '@shared/platform/files/names';
import { Button, ConfirmButton, FormText, Sheet } from '../../../components';
import { useSchemaForm, useWrite } from '../../../hooks';
import { useCvDrafts } from './drafts';
import { keepOneDefault } from './keepOneDefault';

interface Props {
  cv: Cv;
  visible: boolean;
  /** It was closed on an unsaved name, which it keeps for as long as it is mounted. */
  onSetAside(): void;
  onClose(): void;
}

export function CvSheet({ cv, visible, onSetAside, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { control, handleSubmit, showRefusal, formState } = useSchemaForm(cvRoutes.update.body, {
    fileName: withoutExtension(cv.fileName),
  });
  const dirty = formState.isDirty;
  const params = { id: cv.id };
  const closing = { about: cv.id, onSuccess: onClose };
  const update = useWrite(cvRoutes.update, {
    ...closing,
    done: t('cvs.updated'),
    onRefusal: showRefusal,
    onAnswer: keepOneDefault,
  });
  const remove = useWrite(cvRoutes.remove, {
    ...closing,
    done: t('cvs.delete.done'),
    onAnswer: () => useCvDrafts.remove(cv.id),
  });
  const rename = handleSubmit((body) => update.send({ params, body }));

  return (
    <Sheet
      dirty={dirty}
      visible={visible}
      title={cv.fileName}
      onClose={dirty ? onSetAside : onClose}
    >
      <FormText control={control} name="fileName" label={t('cvs.name')} onSubmitEditing={rename} />
      {dirty ? (
        <Button label={t('cvs.rename')} busy={update.pending} onPress={rename} />
      ) : (
        <>
          <Button
            icon="eye-outline"
            label={t('cvs.open')}
            onPress={() => navigation.navigate('CvFile', params)}
          />
          {cv.content && (
            <Button
              kind="outlined"
              icon="create-outline"
              label={t('cvs.edit')}
              onPress={() => navigation.navigate('CvBuilder', params)}
            />
          )}
          {!cv.isDefault && (
            <Button
              kind="outlined"
              icon="star-outline"
              label={t('cvs.makeDefault')}
              busy={update.pending}
              onPress={() => update.send({ params, body: { isDefault: true } })}
            />
          )}
          <ConfirmButton
            kind="danger"
            icon="trash-outline"
            label={t('common.delete')}
            busy={remove.pending}
            title={t('cvs.delete.title', { name: cv.fileName })}
            body={t('cvs.delete.body')}
            confirm={t('cvs.delete.confirm')}
            onConfirm={() => remove.send({ params })}
          />
        </>
      )}
    </Sheet>
  );
}
