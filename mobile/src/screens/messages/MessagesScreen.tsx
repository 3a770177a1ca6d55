import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { messageRoutes } from '@shared/messages/routes';
import { subjectSchema } from '@shared/messages/subject';
import { Button, Column, EmptyState, Screen, StaleBanner, Unavailable } from '../../components';
import { useUploads } from '../../data/uploads';
import { useInView, usePages } from '../../hooks';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { dial } from '../../lib/handoff';
import type { ScreenProps } from '../../navigation/feature';
import { useUnread } from '../identity/notifications/useUnread';
import { UploadRow } from '../identity/uploads/UploadRow';
import { useBranchPhone } from '../work/workers/useBranchPhone';
import { Bubble } from './Bubble';
import { Composer } from './Composer';

/** Oldest at the top, and open at its end. Earlier pages are only drawn when asked for. */
export function MessagesScreen({ route, navigation }: ScreenProps<'Messages'>): ReactNode {
  const { t } = useTranslation();
  const read = usePages(messageRoutes.list, {});
  const unsent = useUploads('message');
  const scroll = useRef<ScrollView>(null);
  const scrolledTo = useRef<string>(undefined);
  const lastId = (unsent.at(-1) ?? read.data?.[0])?.id;
  useMarkAnswersRead();

  function showLast(): void {
    if (scrolledTo.current !== lastId) scroll.current?.scrollToEnd({ animated: false });
    scrolledTo.current = lastId;
  }

  return (
    <Screen
      ref={scroll}
      refreshControl={usePullToRefresh()}
      footer={
        <Composer
          subject={subjectSchema.safeParse(route.params).data}
          onForgetSubject={() =>
            navigation.setParams({ kind: undefined, id: undefined, name: undefined })
          }
        />
      }
    >
      {read.hasMore && (
        <Button kind="plain" label={t('messages.earlier')} onPress={read.loadMore} />
      )}
      {!read.data && <Unavailable read={read} />}
      {read.data && !lastId && <NoMessage />}
      <Column onLayout={showLast}>
        {read.data?.map((message) => <Bubble key={message.id} message={message} />).reverse()}
        {unsent.map((upload) => (
          <UploadRow
            key={upload.id}
            upload={upload}
            title={upload.message.text || upload.fileName}
            loss={t('messages.loss')}
          />
        ))}
        <StaleBanner read={read} />
      </Column>
    </Screen>
  );
}

function useMarkAnswersRead(): void {
  const unread = useUnread('messages');
  const markRead = useEffectEvent(() => unread.onOpen?.());
  const countInView = useInView() ? unread.count : 0;
  useEffect(() => {
    if (countInView > 0) markRead();
  }, [countInView]);
}

function NoMessage(): ReactNode {
  const { t } = useTranslation();
  const phone = useBranchPhone();
  return (
    <EmptyState
      icon="chatbubbles"
      title={t('messages.empty.title')}
      body={t('messages.empty.body')}
      action={
        phone
          ? {
              kind: 'outlined',
              icon: 'call-outline',
              label: t('agency.call'),
              onPress: () => dial(phone),
            }
          : undefined
      }
    />
  );
}
