import { useEffect, useState, type ReactNode } from 'react';
import { isNamed } from '@shared/accounts/profile';
import { usePreferences } from '../../data/preferences';
import { useLapsedEmail, useProfile } from '../../data/session';
import type { ScreenProps } from '../../navigation/feature';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { NameStep } from './NameStep';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const profile = useProfile();
  const [attempt, setAttempt] = useState({ email: useLapsedEmail() ?? '', sent: false });
  const finished = profile !== null && isNamed(profile);

  useEffect(() => {
    if (!finished) return;
    usePreferences.setState({ welcomed: true });
    if (navigation.getState().routes[0]?.name === 'Tabs') navigation.goBack();
    else navigation.reset({ routes: [{ name: 'Tabs' }] });
  }, [finished, navigation]);

  if (finished) return null;
  if (profile) return <NameStep />;
  return attempt.sent ? (
    <CodeStep email={attempt.email} onChangeEmail={() => setAttempt({ ...attempt, sent: false })} />
  ) : (
    <EmailStep email={attempt.email} onSent={(email) => setAttempt({ email, sent: true })} />
  );
}
