import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isNamed } from '@shared/accounts/profile';
import { Button, Card, Menu, MenuRow, Screen, Summary, Text } from '../../components';
import { useLapsedEmail, useProfile } from '../../data/session';
import { APP_VERSION } from '../../lib/appVersion';
import { HeaderOptions } from '../../navigation/HeaderOptions';
import { InboxButton } from '../notifications/InboxButton';
import { BugReportRow } from './BugReportRow';
import { SignOutButton } from './SignOutButton';

const ICONS = {
  Cvs: 'document-text',
  Documents: 'id-card',
  Inbox: 'mail',
  NotificationSettings: 'notifications',
  Display: 'language',
  Export: 'download',
  DeleteAccount: 'trash',
} as const;

function Entry({ to }: { to: keyof typeof ICONS }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <MenuRow
      icon={ICONS[to]}
      title={t(`accounts.menu.${to}.title`)}
      subtitle={t(`accounts.menu.${to}.hint`)}
      onPress={() => navigation.navigate(to)}
    />
  );
}

function SignInCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const email = useLapsedEmail();
  return (
    <Card>
      <Summary
        icon="person"
        title={t('accounts.guest.title')}
        subtitle={email ? t('accounts.signIn.lapsed', { email }) : t('accounts.guest.body')}
      />
      <Button label={t('accounts.signIn.title')} onPress={() => navigation.navigate('SignIn')} />
    </Card>
  );
}

export function AccountScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useProfile();
  return (
    <Screen>
      <HeaderOptions>
        <InboxButton />
      </HeaderOptions>
      {profile ? (
        <>
          <MenuRow
            icon="person"
            title={
              isNamed(profile)
                ? `${profile.firstName} ${profile.lastName}`
                : t('accounts.profile.title')
            }
            subtitle={profile.email}
            onPress={() => navigation.navigate('Profile')}
          />
          <Menu title={t('accounts.sections.file')}>
            <Entry to="Cvs" />
            <Entry to="Documents" />
            <Entry to="Inbox" />
          </Menu>
        </>
      ) : (
        <SignInCard />
      )}
      <Menu title={t('accounts.sections.settings')}>
        {profile && <Entry to="NotificationSettings" />}
        <Entry to="Display" />
        <BugReportRow />
      </Menu>
      {profile && (
        <>
          <Menu title={t('accounts.sections.data')}>
            <Entry to="Export" />
            <Entry to="DeleteAccount" />
          </Menu>
          <SignOutButton />
        </>
      )}
      <Text center variant="caption">{`Jalon ${APP_VERSION}`}</Text>
    </Screen>
  );
}
