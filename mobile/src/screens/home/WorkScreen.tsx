import type { ReactNode } from 'react';
import { homeRoutes } from '@shared/home/routes';
import { Screen, StaleBanner, Unavailable } from '../../components';
import { useRead } from '../../hooks';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { HeaderOptions } from '../../navigation/HeaderOptions';
import { InboxButton } from '../identity/notifications/InboxButton';
import { BranchCard } from '../work/workers/BranchCard';
import { AssignmentAtHand } from './AssignmentCard';
import { Chores } from './Chores';
import { PayTiles } from './PayTiles';
import { WorkMenu } from './WorkMenu';

export function WorkScreen(): ReactNode {
  const read = useRead(homeRoutes.read, {});
  const home = read.data;
  return (
    <>
      <HeaderOptions>
        <InboxButton />
      </HeaderOptions>
      <Screen refreshControl={usePullToRefresh()}>
        <StaleBanner read={read} />
        <AssignmentAtHand sayNone={home !== undefined} />
        {home ? (
          <>
            <Chores chores={home.chores} />
            <PayTiles {...home} />
            <WorkMenu freeFrom={home.freeFrom} />
            <BranchCard {...home.branch} />
          </>
        ) : (
          <Unavailable read={read} />
        )}
        {/* The other screens may well have something to show. */}
        {!home && read.error && <WorkMenu />}
      </Screen>
    </>
  );
}
