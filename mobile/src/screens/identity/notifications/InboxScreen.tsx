import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Notification } from '@shared/identity/notifications/notification';
import { notificationRoutes } from '@shared/identity/notifications/routes';
import type { Instant } from '@shared/time';
import { EmptyState, IconButton, ListScreen } from '../../../components';
import { call } from '../../../data/api';
import { refreshPersonalData } from '../../../data/cache';
import { usePages, useToday } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/feature';
import { HeaderOptions } from '../../../navigation/HeaderOptions';
import { SPACE } from '../../../theme';
import { NotificationCard } from './NotificationCard';

/** What was shown counts as read on leaving, so that it stands out for the whole visit. */
function useMarkReadOnLeaving(shown: Notification[] | undefined): void {
  const latestUnread = useRef<Instant>(undefined);
  useEffect(() => {
    latestUnread.current = shown?.find(({ readAt }) => readAt === null)?.createdAt;
  }, [shown]);

  useFocusEffect(
    useCallback(
      () => () => {
        const until = latestUnread.current;
        if (!until) return;
        // Offline, they stay unread until the next visit.
        call(notificationRoutes.markRead, { body: { until } }).then(
          refreshPersonalData,
          () => undefined,
        );
      },
      [],
    ),
  );
}

export function InboxScreen({ navigation }: ScreenProps<'Inbox'>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const read = usePages(notificationRoutes.list, {});
  useMarkReadOnLeaving(read.data);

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
