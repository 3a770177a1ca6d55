import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '../../components';
import { useUnread } from '../identity/notifications/useUnread';

/** The way to the conversation. It says when an answer is waiting. */
export function MessagesRow({ onlyIfUnread }: { onlyIfUnread?: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { count } = useUnread('messages');
  if (onlyIfUnread && count === 0) return null;
  return (
    <MenuRow
      icon="chatbubbles"
      mood={count > 0 ? 'warning' : undefined}
      title={t('messages.title')}
      subtitle={count > 0 ? t('messages.unread', { count }) : t('messages.menuHint')}
      onPress={() => navigation.navigate('Messages')}
    />
  );
}
