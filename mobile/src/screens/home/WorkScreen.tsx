import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Home } from '@shared/home/home';
import { homeRoutes } from '@shared/home/routes';
import { Column, FigureTile, FigureTiles, Menu, ReadScreen, Text } from '../../components';
import { useFormat, useRead } from '../../hooks';
import { HeaderOptions } from '../../navigation/HeaderOptions';
import { InboxButton } from '../identity/notifications/InboxButton';
import { BranchCard } from '../work/workers/BranchCard';
import { AssignmentCard, NoAssignmentCard } from './AssignmentCard';
import { ChoreRow } from './ChoreRow';
import { WorkMenu } from './WorkMenu';

export function WorkScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <HeaderOptions>
        <InboxButton />
      </HeaderOptions>
      <ReadScreen read={useRead(homeRoutes.read, {})}>
        {({ assignment, chores, freeFrom, branch, ...figures }) => (
          <>
            {assignment ? <AssignmentCard assignment={assignment} /> : <NoAssignmentCard />}
            {chores.length > 0 && (
              <Menu title={t('home.toDo')}>
                {chores.map((chore) => (
                  <ChoreRow key={chore.kind} chore={chore} />
                ))}
              </Menu>
            )}
            <PayTiles {...figures} />
            <WorkMenu freeFrom={freeFrom} />
            <BranchCard {...branch} />
          </>
        )}
      </ReadScreen>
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
