import type { ReactNode } from 'react';
import type { Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Profile } from '@shared/identity/accounts/profile';
import { FormText, type Bound } from '../../../components';

export function ContactFields<Values extends Pick<Profile, 'firstName' | 'lastName' | 'phone'>>({
  control,
  autoFocus,
}: Pick<Bound<Values>, 'control'> & { autoFocus?: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <FormText
        control={control}
        name={'firstName' as Path<Values>}
        label={t('accounts.firstName')}
        autoFocus={autoFocus}
        autoComplete="given-name"
        autoCapitalize="words"
      />
      <FormText
        control={control}
        name={'lastName' as Path<Values>}
        label={t('accounts.lastName')}
        autoComplete="family-name"
        autoCapitalize="words"
      />
      <FormText
        control={control}
        name={'phone' as Path<Values>}
        nullable
        label={t('accounts.phone')}
        hint={t('accounts.phoneHint')}
        inputMode="tel"
        autoComplete="tel"
      />
    </>
  );
}
