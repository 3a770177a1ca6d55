import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Notification } from '@shared/identity/notifications/notification';
import { notificationRoutes } from '@shared/identity/notifications/routes';
import type { Topic } from '@shared/identity/notifications/topics';
import { dayIn, daysBetween, type Day } from '@shared/time';
import { Badge, Card, Column, IconTile, Row, Text, type IconName } from '../../../components';
import { call } from '../../../data/api';
import { refreshPersonalData } from '../../../data/cache';
import { useFormat } from '../../../hooks';
import { useOpenLink } from './useOpenLink';

const ICONS: Record<Topic, IconName> = {
  alerts: 'notifications',
  applications: 'paper-plane',
  documents: 'id-card',
  messages: 'chatbubbles',
  assignments: 'briefcase',
  contracts: 'create',
  pay: 'wallet',
};

interface Props {
  notification: Notification;
  today: Day;
}

export function NotificationCard({ notification, today }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const openLink = useOpenLink();
  const { id, topic, link, wording, createdAt, readAt } = notification;
  const { title, body } = wording[format.language];
  const age = daysBetween(dayIn(format.timeZone, createdAt), today);
  const day = [t('common.today'), t('common.yesterday')][age] ?? format.date(createdAt);

  function open(): void {
    openLink(link);
    if (readAt !== null) return;
    // With no signal it stays unread, which is not worth a message.
    call(notificationRoutes.markOneRead, { params: { id } }).then(
      refreshPersonalData,
      () => undefined,
    );
  }

  return (
    <Card onPress={open}>
      <Row top gap="md">
        <IconTile name={ICONS[topic]} />
        <Column grow gap="xs">
          <Text variant="title">{title}</Text>
          <Text variant="secondary" ink="text">
            {body}
          </Text>
          <Row spread wrap>
            <Text variant="caption">{`${day} · ${format.time(createdAt)}`}</Text>
            {readAt === null && <Badge mood="success" label={t('notifications.new')} />}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
