import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../../../components';
import { SignedOutNotice } from './SignedOutNotice';

export function SignInPrompt(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <SignedOutNotice />
      <EmptyState
        icon="person-circle"
        title={t('accounts.signIn.needed')}
        body={t('accounts.signIn.why')}
        action={{ label: t('accounts.signIn.title'), onPress: () => navigation.navigate('SignIn') }}
      />
    </Screen>
  );
}
