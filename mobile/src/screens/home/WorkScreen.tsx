import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Home } from '@shared/home/home';
import { homeRoutes } from '@shared/home/routes';
import {
  Column,
  FigureTile,
  FigureTiles,
  Screen,
  StaleBanner,
  Unavailable,
  Text,
} from '../../components';
import { useFormat, useRead } from '../../hooks';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { HeaderOptions } from '../../navigation/HeaderOptions';
import { InboxButton } from '../identity/notifications/InboxButton';
import { BranchCard } from '../work/workers/BranchCard';
import { AssignmentAtHand } from './AssignmentCard';
import { Chores } from './Chores';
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

function PayTiles({
  availableAdvanceCents,
  nextPay,
}: Pick<Home, 'availableAdvanceCents' | 'nextPay'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  return (
    <Column gap="sm">
      <FigureTiles>
        <FigureTile
          value={format.money(availableAdvanceCents)}
          label={t('home.advance')}
          onPress={() => navigation.navigate('Advances')}
        />
        {nextPay && (
          <FigureTile
            value={format.money(nextPay.afterAdvancesCents)}
            label={
              nextPay.expectedOn
                ? t('home.nextPayOn', { date: format.shortDate(nextPay.expectedOn) })
                : t('home.nextPay')
            }
            onPress={() => navigation.navigate('PayCheck')}
          />
        )}
      </FigureTiles>
      {nextPay && (
        <Text variant="caption">
          {t(nextPay.advancesCents > 0 ? 'home.afterAdvances' : 'home.estimate')}
        </Text>
      )}
    </Column>
  );
}
