import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Location } from '@shared/hiring/cities/location';
import { emailChangeRoutes } from '@shared/identity/accounts/emailChange';
import { profileInputSchema } from '@shared/identity/accounts/profile';
import { accountRoutes } from '@shared/identity/accounts/routes';
import { Button, MenuRow, Screen, UnsavedGuard } from '../../components';
import { adoptProfile, useProfile } from '../../data/session';
import { useRead, useSchemaForm, useWrite } from '../../hooks';
import { changedFields } from '../../lib/changedFields';
import type { ScreenProps } from '../../navigation/feature';
import { CityField } from '../hiring/cities/CityField';
import { ContactFields } from '../identity/accounts/ContactFields';

const formSchema = profileInputSchema.omit({ language: true, timeZone: true });

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactNode {
  const { t } = useTranslation();
  const { email, firstName, lastName, phone, city, lat, lng } = useProfile()!;
  const form = useSchemaForm(formSchema, { firstName, lastName, phone, city, lat, lng });
  const home = useWatch({
    control: form.control,
    compute: (values): Location => ({
      location: values.city ?? '',
      area: null,
      lat: values.lat,
      lng: values.lng,
    }),
  });
  const waiting = useRead(emailChangeRoutes.read, {}).data?.waiting;
  const [saved, setSaved] = useState(false);
  const update = useWrite(accountRoutes.update, {
    done: t('settings.profile.saved'),
    onRefusal: form.showRefusal,
    onAnswer: adoptProfile,
    onSuccess: () => setSaved(true),
  });
  const submit = form.handleSubmit((values) =>
    update.send({
      body: changedFields(form.formState.defaultValues, values, ['city', 'lat', 'lng']),
    }),
  );

  function move(place: Location): void {
    form.setValue('city', place.location || null, { shouldDirty: true });
    form.setValue('lat', place.lat, { shouldDirty: true });
    form.setValue('lng', place.lng, { shouldDirty: true });
  }

  return (
    <Screen
      footer={<Button grow label={t('common.save')} busy={update.pending} onPress={submit} />}
    >
      <ContactFields control={form.control} />
      <CityField
        label={t('settings.profile.city')}
        value={home}
        error={form.formState.errors.city?.message}
        onChange={move}
      />
      <MenuRow
        icon="at"
        title={t('accounts.email.title')}
        subtitle={waiting ? t('accounts.email.waiting.row', { email: waiting.email }) : email}
        onPress={() => navigation.navigate('ChangeEmail')}
      />
      <UnsavedGuard dirty={form.formState.isDirty} saved={saved} />
    </Screen>
  );
}
