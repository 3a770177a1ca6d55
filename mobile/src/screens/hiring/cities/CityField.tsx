import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { City } from '@shared/hiring/cities/city';
import { cityRoutes } from '@shared/hiring/cities/routes';
import type { Criteria } from '@shared/hiring/search/criteria';
import { Callout, Column, IconButton, SearchBox } from '../../../components';
import { useDebounced, useFormat, useRead } from '../../../hooks';
import { locate } from './locate';

export type Place = Pick<Criteria, 'location' | 'lat' | 'lng'>;

function placeOf({ name, department, lat, lng }: City): Place {
  return { location: `${name} (${department})`, lat, lng };
}

interface Props {
  label: string;
  hideLabel?: boolean;
  value: Place;
  /** Until it has been recognised, what was typed comes with no position. */
  onChange(place: Place): void;
  /** Also offers the phone's position. */
  nearMe?: boolean;
  error?: string;
  /** Shown beside the chosen place. */
  children?: ReactNode;
}

export function CityField({ value, onChange, nearMe, error, children, ...box }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const [typed, setTyped] = useState('');
  const locating = useMutation({ mutationFn: locate });

  const q = useDebounced(typed.trim());
  const asked = q !== '' && q === typed.trim();
  const read = useRead(
    cityRoutes.find,
    { query: { q } },
    { enabled: q !== '', keep: false, holdPrevious: true },
  );
  const cities = (typed !== '' && read.data?.items) || [];
  const answered = asked && read.data !== undefined && !read.provisional;
  const best = answered ? cities[0] : undefined;

  // Someone who types "Lyon" and moves on means Lyon, so the best match counts without a tap.
  const adopt = useEffectEvent((city: City) => onChange(placeOf(city)));
  useEffect(() => {
    if (best) adopt(best);
  }, [best]);

  // Once it has become the value, what was typed must not come back over a later one.
  if (!open && best && best.lat === value.lat && best.lng === value.lng) setTyped('');

  function choose(place: Place): void {
    setTyped('');
    onChange(place);
  }

  function type(text: string): void {
    locating.reset();
    setTyped(text);
    onChange({ location: text.trim(), lat: null, lng: null });
  }

  function toggle(opened: boolean): void {
    setOpen(opened);
    if (opened && value.lat !== null) setTyped('');
  }

  function findMe(): void {
    locating.mutate(undefined, {
      onSuccess: (position) => position && choose({ location: t('cities.nearMe'), ...position }),
    });
  }

  const unresolved = typed !== '' && (open || value.lat === null);
  const trouble = answered && !best ? t('cities.unknown') : read.error?.worded(format);
  return (
    <Column gap="sm">
      <SearchBox
        {...box}
        icon="location-outline"
        placeholder={t('cities.placeholder')}
        maxLength={100}
        selectTextOnFocus
        value={unresolved ? typed : value.location}
        onChangeText={type}
        onToggle={toggle}
        clearLabel={open || !children ? t('cities.clear') : null}
        hint={locating.isPending ? t('cities.locating') : undefined}
        error={(unresolved && asked && trouble) || error}
        suggestions={cities.map((city) => ({
          icon: city === best ? 'checkmark-circle' : 'location-outline',
          label: placeOf(city).location,
          onPick: () => choose(placeOf(city)),
        }))}
      >
        {!open && children}
        {nearMe && (
          <IconButton
            icon="locate"
            ink="accent"
            label={t('cities.nearMe')}
            disabled={locating.isPending}
            onPress={findMe}
          />
        )}
      </SearchBox>
      {locating.data === null && (
        <Column role="alert">
          <Callout mood="info" icon="navigate-outline" text={t('cities.typeInstead')} />
        </Column>
      )}
    </Column>
  );
}
