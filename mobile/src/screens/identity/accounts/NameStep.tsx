import { usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { profileInputSchema } from '@shared/identity/accounts/profile';
import { accountRoutes } from '@shared/identity/accounts/routes';
import { Button, Screen, Text } from '../../../components';
import { useOnline } from '../../../data/connection';
import { adoptProfile } from '../../../data/session';
import { useSchemaForm, useWrite } from '../../../hooks';
import { showToast } from '../../../lib/feedback';
import { ContactFields } from './ContactFields';
import { SignOutButton } from './SignOutButton';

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
  // With no signal a name cannot be saved, so the user may leave, and is asked again later.
  usePreventRemove(useOnline(), () => showToast('warning', t('accounts.signIn.nameNeeded')));

  return (
    <Screen
      footer={
        <Button grow label={t('accounts.signIn.confirm')} busy={update.pending} onPress={submit} />
      }
    >
      <Text variant="figure">{t('accounts.signIn.nameTitle')}</Text>
      <Text ink="muted">{t('accounts.signIn.nameBody')}</Text>
      <ContactFields autoFocus control={control} />
      <SignOutButton />
    </Screen>
  );
}
