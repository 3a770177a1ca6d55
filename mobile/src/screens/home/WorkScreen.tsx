import type { ReactNode } from 'react';
import { homeRoutes } from '@shared/home/routes';
import { nextWork } from '@shared/work/assignments/agenda';
import { Screen, StaleBanner, Unavailable } from '../../components';
import { useRead } from '../../hooks';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { HeaderOptions } from '../../navigation/HeaderOptions';
import { InboxButton } from '../identity/notifications/InboxButton';
import { MessagesRow } from '../messages/MessagesRow';
import { useAgenda } from '../work/shifts/useAgenda';
import { Chores } from './Chores';
import { Doors } from './Doors';
import { NoAssignmentCard } from './NoAssignmentCard';
import { PayTiles } from './PayTiles';
import { ShiftCard } from './ShiftCard';

export function WorkScreen(): ReactNode {
  const read = useRead(homeRoutes.read, {});
  const home = read.data;
  const work = nextWork(useAgenda());

  return (
    <>
      <HeaderOptions>
        <InboxButton />
      </HeaderOptions>
      <Screen refreshControl={usePullToRefresh()}>
        <StaleBanner read={read} />
        {work ? <ShiftCard work={work} /> : home && <NoAssignmentCard />}
        {home ? (
          <>
            <MessagesRow onlyIfUnread />
            <Chores />
            <PayTiles {...home} />
          </>
        ) : (
          <Unavailable read={read} />
        )}
        <Doors />
      </Screen>
    </>
  );
}
