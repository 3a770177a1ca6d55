import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../../../components';
import { useLapsedEmail } from '../../../data/session';

export function SignInPrompt(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const email = useLapsedEmail();
  return (
    <Screen>
      <EmptyState
        icon="person-circle"
        title={t('accounts.signIn.needed')}
        body={email ? t('accounts.signIn.lapsed', { email }) : t('accounts.signIn.why')}
        action={{ label: t('accounts.signIn.title'), onPress: () => navigation.navigate('SignIn') }}
      />
    </Screen>
  );
}
