import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Profile } from '@shared/identity/accounts/profile';
import { accountRoutes } from '@shared/identity/accounts/routes';
import { adoptProfile } from '../../../data/session';
import { confirmDone } from '../../../lib/feedback';
import type { ScreenProps } from '../../../navigation/feature';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function ChangeEmailScreen({ navigation }: ScreenProps<'ChangeEmail'>): ReactNode {
  const { t } = useTranslation();
  const [attempt, setAttempt] = useState({ email: '', sent: false });

  function finish(profile: Profile): void {
    adoptProfile(profile);
    confirmDone(t('accounts.email.done'));
    if (navigation.isFocused()) navigation.goBack();
  }

  return attempt.sent ? (
    <CodeStep
      request={accountRoutes.requestEmailCode}
      redeem={accountRoutes.changeEmail}
      email={attempt.email}
      onAnswer={finish}
      onChangeEmail={() => setAttempt({ ...attempt, sent: false })}
    />
  ) : (
    <EmailStep
      request={accountRoutes.requestEmailCode}
      title={t('accounts.email.newTitle')}
      body={t('accounts.email.newBody')}
      email={attempt.email}
      onSent={(email) => setAttempt({ email, sent: true })}
    />
  );
}
