import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { emailChangeRoutes } from '@shared/identity/accounts/emailChange';
import type { Profile } from '@shared/identity/accounts/profile';
import { UnavailableScreen } from '../../../components';
import { adoptProfile } from '../../../data/session';
import { useRead } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/feature';
import { EmailCodesStep } from './EmailCodesStep';
import { EmailStep } from './EmailStep';
import { useAwaitedCode } from './useAwaitedCode';
import { WaitingChangeStep } from './WaitingChangeStep';

export function ChangeEmailScreen({ navigation }: ScreenProps<'ChangeEmail'>): ReactNode {
  const { t } = useTranslation();
  const read = useRead(emailChangeRoutes.read, {});
  const { awaited, remember, forget } = useAwaitedCode('email-change');
  const [typed, setTyped] = useState('');

  function finish(profile: Profile): void {
    adoptProfile(profile);
    forget();
    if (navigation.isFocused()) navigation.goBack();
  }

  if (read.data?.waiting) return <WaitingChangeStep {...read.data.waiting} />;
  if (awaited) {
    return (
      <EmailCodesStep
        email={awaited.email}
        onChanged={finish}
        onWaiting={() => read.refresh().then(forget)}
        onResent={remember}
        onChangeEmail={() => {
          setTyped(awaited.email);
          forget();
        }}
      />
    );
  }
  if (!read.data) return <UnavailableScreen read={read} />;
  return (
    <EmailStep
      request={emailChangeRoutes.requestCodes}
      title={t('accounts.email.newTitle')}
      body={t('accounts.email.newBody')}
      email={typed}
      onSent={remember}
    />
  );
}
