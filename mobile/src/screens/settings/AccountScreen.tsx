import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isNamed } from '@shared/identity/accounts/profile';
import { Button, Card, Menu, MenuRow, Screen, Summary, Text } from '../../components';
import { useProfile } from '../../data/session';
import { APP_VERSION } from '../../lib/appVersion';
import { HeaderOptions } from '../../navigation/HeaderOptions';
import { MenuRows } from '../../navigation/MenuRows';
import { LegalLinks } from '../identity/accounts/LegalLinks';
import { SignedOutNotice } from '../identity/accounts/SignedOutNotice';
import { SignOutButton } from '../identity/accounts/SignOutButton';
import { InboxButton } from '../identity/notifications/InboxButton';
import { MessagesRow } from '../messages/MessagesRow';
import { BugReportRow } from './BugReportRow';

function SignInCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <Summary
        icon="person"
        title={t('settings.guest.title')}
        subtitle={t('settings.guest.body')}
      />
      <SignedOutNotice />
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
                : t('settings.profile.title')
            }
            subtitle={profile.email}
            onPress={() => navigation.navigate('Profile')}
          />
          <Menu title={t('settings.sections.file')}>
            <MenuRows group="file" />
          </Menu>
        </>
      ) : (
        <SignInCard />
      )}
      <Menu title={t('agency.unnamed')}>
        {profile && <MessagesRow />}
        <MenuRow
          icon="call"
          title={t('agency.contact')}
          subtitle={t('agency.contactHint')}
          onPress={() => navigation.navigate('AgencyDoor')}
        />
      </Menu>
      <Menu title={t('settings.sections.settings')}>
        <MenuRows group="settings" />
        <BugReportRow />
      </Menu>
      {profile && (
        <>
          <Menu title={t('settings.sections.data')}>
            <MenuRows group="data" />
          </Menu>
          <SignOutButton />
        </>
      )}
      <LegalLinks to={['privacy', 'notice', 'deletion']} />
      <Text center variant="caption">{`Jalon ${APP_VERSION}`}</Text>
    </Screen>
  );
}
