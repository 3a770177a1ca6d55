import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { notificationRoutes } from '@shared/identity/notifications/routes';
import { Button, EmptyState, IconButton, ListScreen } from '../../../components';
import { usePages, useToday, useWrite } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/feature';
import { HeaderOptions } from '../../../navigation/HeaderOptions';
import { SPACE } from '../../../theme';
import { NotificationCard } from './NotificationCard';

export function InboxScreen({ navigation }: ScreenProps<'Inbox'>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const read = usePages(notificationRoutes.list, {});
  const markRead = useWrite(notificationRoutes.markRead);
  const until = read.data?.find(({ readAt }) => readAt === null)?.createdAt;

  return (
    <>
      <HeaderOptions>
        <IconButton
          icon="settings-outline"
          label={t('notifications.settings.title')}
          onPress={() => navigation.navigate('NotificationSettings')}
          style={styles.settings}
        />
      </HeaderOptions>
      <ListScreen
        read={read}
        header={
          until && (
            <Button
              kind="plain"
              icon="checkmark-done"
              label={t('notifications.markAllRead')}
              busy={markRead.pending}
              onPress={() => markRead.send({ body: { until } })}
            />
          )
        }
        row={(notification) => <NotificationCard notification={notification} today={today} />}
        empty={
          <EmptyState
            icon="mail-open"
            title={t('notifications.empty.title')}
            body={t('notifications.empty.body')}
            action={{
              label: t('alerts.create'),
              onPress: () => navigation.navigate('AlertForm'),
            }}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ settings: { marginRight: -SPACE.md } });
