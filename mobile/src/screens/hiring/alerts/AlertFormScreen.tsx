import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { alertInputSchema } from '@shared/hiring/alerts/alert';
import { decodeCriteria } from '@shared/hiring/search/criteria';
import { UnavailableScreen } from '../../../components';
import { useProfile } from '../../../data/session';
import type { ScreenProps } from '../../../navigation/feature';
import { HeaderOptions } from '../../../navigation/HeaderOptions';
import { SignInPrompt } from '../../identity/accounts/SignInPrompt';
import { alertFor } from './alertFor';
import { AlertForm } from './AlertForm';
import { useAlert } from './useAlert';

function SavedAlertForm({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const read = useAlert(id);
  if (!useProfile()) return <SignInPrompt />;
  return (
    <>
      <HeaderOptions title={t('alerts.form.edit')} />
      {read.data ? (
        <AlertForm id={id} initial={alertInputSchema.parse(read.data)} />
      ) : (
        <UnavailableScreen read={read} />
      )}
    </>
  );
}

export function AlertFormScreen({ route: { params } }: ScreenProps<'AlertForm'>): ReactNode {
  if (params?.id) return <SavedAlertForm id={params.id} />;
  return <AlertForm id={null} initial={alertFor(decodeCriteria(params?.criteria))} />;
}
