import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  APPLICATION_STAGES,
  OPEN_STATUSES,
  type Application,
} from '@shared/hiring/applications/application';
import { applicationRoutes } from '@shared/hiring/applications/routes';
import { savedOfferRoutes } from '@shared/hiring/offers/routes';
import { ChipChoice, ChipRail, EmptyState, ListScreen } from '../../../components';
import type { Listing } from '../../../data/listing';
import { usePages } from '../../../hooks';
import { OfferCard } from '../offers/OfferCard';
import { ApplicationCard } from './ApplicationCard';

const LISTS = [...APPLICATION_STAGES, 'saved'] as const;
type ListName = (typeof LISTS)[number];

const EMPTY_ICONS = { open: 'paper-plane', closed: 'archive', saved: 'bookmark' } as const;

const OPEN: Listing<Application> = { matches: ({ status }) => OPEN_STATUSES.includes(status) };
const CLOSED: Listing<Application> = { matches: ({ status }) => !OPEN_STATUSES.includes(status) };

export function ApplicationsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [list, setList] = useState<ListName>('open');

  // All three are read together, so that switching needs no signal.
  const reads = {
    open: usePages(applicationRoutes.list, { query: { stage: 'open' } }, { listing: OPEN }),
    closed: usePages(applicationRoutes.list, { query: { stage: 'closed' } }, { listing: CLOSED }),
    saved: usePages(savedOfferRoutes.list, {}),
  };
  const openCount = reads.open.hasMore ? reads.open.firstPage?.openCount : reads.open.data?.length;
  const labelOf = (name: ListName): string =>
    t(`applications.lists.${name}`) + (name === 'open' && openCount ? ` · ${openCount}` : '');

  const header = (
    <ChipRail>
      <ChipChoice<ListName>
        label={t('applications.mine')}
        options={LISTS}
        labelOf={labelOf}
        value={list}
        onChange={setList}
      />
    </ChipRail>
  );
  const empty = (
    <EmptyState
      icon={EMPTY_ICONS[list]}
      title={t(`applications.empty.${list}.title`)}
      body={t(`applications.empty.${list}.body`)}
      action={{
        label: t('accounts.welcome.browse'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Search' }),
      }}
    />
  );

  return list === 'saved' ? (
    <ListScreen
      read={reads.saved}
      header={header}
      empty={empty}
      row={(offer) => <OfferCard offer={offer} />}
    />
  ) : (
    <ListScreen
      read={reads[list]}
      header={header}
      empty={empty}
      row={(application) => (
        <ApplicationCard
          application={application}
          withTimeline={list === 'open' && application.history.length > 1}
          onPress={() => navigation.navigate('Application', { id: application.id })}
        />
      )}
    />
  );
}
