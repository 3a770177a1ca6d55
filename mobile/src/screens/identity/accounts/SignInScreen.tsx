import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isNamed } from '@shared/identity/accounts/profile';
import { accountRoutes } from '@shared/identity/accounts/routes';
import { usePreferences } from '../../../data/preferences';
import { openSession, useProfile } from '../../../data/session';
import type { ScreenProps } from '../../../navigation/feature';
import { useServices } from '../../../services';
import { EmailStep } from './EmailStep';
import { NameStep } from './NameStep';
import { SignedOutNotice } from './SignedOutNotice';
import { SignInCodeStep } from './SignInCodeStep';
import { useAwaitedCode } from './useAwaitedCode';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const profile = useProfile();
  const [typed, setTyped] = useState('');
  const { awaited, remember, forget } = useAwaitedCode('sign-in');
  const finished = profile !== null && isNamed(profile);

  useEffect(() => {
    if (!finished) return;
    usePreferences.setState({ welcomed: true });
    if (navigation.getState().routes[0]?.name === 'Tabs') navigation.goBack();
    else navigation.reset({ routes: [{ name: 'Tabs' }] });
  }, [finished, navigation]);

  if (finished) return null;
  if (profile) return <NameStep />;
  return awaited ? (
    <SignInCodeStep
      awaited={awaited}
      onAnswer={(answer) => openSession(services, answer.token, answer.profile).then(forget)}
      onResent={remember}
      onChangeEmail={() => {
        setTyped(awaited.email);
        forget();
      }}
    />
  ) : (
    <EmailStep
      request={accountRoutes.requestCode}
      title={t('accounts.signIn.emailTitle')}
      body={t('accounts.signIn.emailBody')}
      email={typed}
      notice={<SignedOutNotice />}
      onSent={remember}
    />
  );
}
