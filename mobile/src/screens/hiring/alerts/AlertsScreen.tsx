import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_ACTIVE_ALERTS } from '@shared/hiring/alerts/alert';
import { alertRoutes } from '@shared/hiring/alerts/routes';
import {
  Button,
  EmptyState,
  ListScreen,
  Screen,
  Text,
  type ButtonProps,
} from '../../../components';
import { useProfile } from '../../../data/session';
import { useRead } from '../../../hooks';
import { HeaderOptions } from '../../../navigation/HeaderOptions';
import { InboxButton } from '../../identity/notifications/InboxButton';
import { AlertCard } from './AlertCard';

export function AlertsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useProfile();
  const read = useRead(alertRoutes.list, {});
  const alerts = read.data?.items ?? [];

  const create: ButtonProps = {
    icon: 'add',
    label: t('alerts.create'),
    onPress: () => navigation.navigate('AlertForm'),
  };
  const explanation = (
    <EmptyState
      icon="notifications"
      title={t('alerts.empty.title')}
      body={t('alerts.empty.body')}
      action={create}
    />
  );
  if (!profile) {
    return (
      <Screen>
        {explanation}
        <Button
          kind="plain"
          label={t('alerts.signIn')}
          onPress={() => navigation.navigate('SignIn')}
        />
      </Screen>
    );
  }

  const count = alerts.filter(({ active }) => active).length;
  return (
    <>
      <HeaderOptions>
        <InboxButton />
      </HeaderOptions>
      <ListScreen
        read={{ ...read, data: read.data?.items }}
        header={
          alerts.length > 0 && (
            <Text variant="secondary">{t('alerts.active', { count, max: MAX_ACTIVE_ALERTS })}</Text>
          )
        }
        row={(alert) => <AlertCard alert={alert} />}
        empty={explanation}
        footer={alerts.length > 0 && <Button grow {...create} />}
      />
    </>
  );
}
