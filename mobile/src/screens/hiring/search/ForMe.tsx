import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { findsTheSame } from '@shared/hiring/search/criteria';
import { searchRoutes } from '@shared/hiring/search/routes';
import { EVERY_OFFER, searchQueryOf } from '@shared/hiring/search/search';
import { criteriaFor, searchFor } from '@shared/hiring/wishes/wishes';
import type { Instant } from '@shared/time';
import { Chip, ChipRail, IconButton, MenuRow } from '../../../components';
import { editSearch, startSearchWith, useSearch } from '../../../data/searches';
import { noteVisit, useVisits } from '../../../data/wishes';
import { useForeground, useFormat, useInView, useRead } from '../../../hooks';
import { figureOf } from './useOfferCount';
import { useWishes } from './useWishes';

function SinceChip({ since }: { since: Instant }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const search = useSearch();
  const query = searchQueryOf({ ...search, since }, format.timeZone);
  const total = useRead(searchRoutes.offers, { query }, { keep: false }).data?.total;
  const count = total === undefined ? '' : ` · ${figureOf(total, format)}`;
  return (
    <Chip
      role="checkbox"
      label={t('search.forMe.since') + count}
      selected={search.since !== null}
      onPress={() => editSearch({ since: search.since ? null : since })}
    />
  );
}

/** Opens the offers on what suits the user, or asks them what does. */
export function ForMe(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const search = useSearch();
  const wishes = useWishes().data;
  const lastVisit = useVisits((visits) => visits.last);
  const watching = [useInView(), useForeground()].every(Boolean);
  const edit = (): void => navigation.navigate('Wishes');

  useEffect(() => {
    if (watching) noteVisit();
  }, [watching]);
  useEffect(() => {
    if (wishes) startSearchWith(searchFor(wishes));
  }, [wishes]);

  if (wishes === undefined) return null;
  if (wishes === null) {
    return (
      findsTheSame(search, EVERY_OFFER) && (
        <MenuRow
          icon="sparkles"
          title={t('wishes.title')}
          subtitle={t('wishes.hint')}
          onPress={edit}
        />
      )
    );
  }

  const suits = findsTheSame(search, criteriaFor(wishes));
  const since = search.since ?? (suits ? lastVisit : null);
  return (
    <ChipRail>
      <Chip
        role="checkbox"
        icon="sparkles"
        label={t('search.forMe.title')}
        selected={suits}
        onPress={() => editSearch(suits ? EVERY_OFFER : searchFor(wishes))}
      />
      {since && <SinceChip since={since} />}
      <IconButton
        icon="create-outline"
        ink="accent"
        label={t('search.forMe.edit')}
        onPress={edit}
      />
    </ChipRail>
  );
}
