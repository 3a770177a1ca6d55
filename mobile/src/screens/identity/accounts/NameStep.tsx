import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { profileInputSchema } from '@shared/identity/accounts/profile';
import { accountRoutes } from '@shared/identity/accounts/routes';
import { Button, Screen, Text } from '../../../components';
import { adoptProfile } from '../../../data/session';
import { useSchemaForm, useWrite } from '../../../hooks';
import { ContactFields } from './ContactFields';

const nameSchema = profileInputSchema.pick({ firstName: true, lastName: true, phone: true });

export function NameStep(): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, showRefusal } = useSchemaForm(nameSchema, {
    firstName: '',
    lastName: '',
    phone: null,
  });
  const update = useWrite(accountRoutes.update, {
    done: t('accounts.signIn.done'),
    onRefusal: showRefusal,
    onAnswer: adoptProfile,
  });
  const submit = handleSubmit((body) => update.send({ body }));

  return (
    <Screen
      footer={
        <Button grow label={t('accounts.signIn.confirm')} busy={update.pending} onPress={submit} />
      }
    >
      <Text variant="figure">{t('accounts.signIn.nameTitle')}</Text>
      <Text ink="muted">{t('accounts.signIn.nameBody')}</Text>
      <ContactFields autoFocus control={control} />
    </Screen>
  );
}
