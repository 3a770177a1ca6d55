import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { capitalised } from '@shared/format';
import { alertInputSchema, MAX_ALERT_NAME_LENGTH } from '@shared/hiring/alerts/alert';
import { decodeCriteria, type Criteria } from '@shared/hiring/search/criteria';
import { UnavailableScreen } from '../../../components';
import { useProfile } from '../../../data/session';
import type { ScreenProps } from '../../../navigation/feature';
import { HeaderOptions } from '../../../navigation/HeaderOptions';
import { SignInPrompt } from '../../identity/accounts/SignInPrompt';
import { AlertForm } from './AlertForm';
import { useAlert } from './useAlert';

function nameFor({ keywords, location }: Criteria): string {
  const name = capitalised([keywords, location].filter(Boolean).join(', '));
  return name.length > MAX_ALERT_NAME_LENGTH ? '' : name;
}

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
  const criteria = decodeCriteria(params?.criteria);
  return (
    <AlertForm
      id={null}
      initial={{ ...criteria, name: nameFor(criteria), frequency: 'daily', active: true }}
    />
  );
}
