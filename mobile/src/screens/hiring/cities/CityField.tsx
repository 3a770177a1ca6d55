import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { labelOf } from '@shared/hiring/cities/city';
import { locationOf, type Location } from '@shared/hiring/cities/location';
import { ANYWHERE, hasPlace } from '@shared/hiring/search/criteria';
import { Callout, Chip, ChipGroup, Column, IconButton, SearchBox } from '../../../components';
import { locate } from './locate';
import { useCitySuggestions } from './useCitySuggestions';

const ICONS = {
  commune: 'location-outline',
  workArea: 'business-outline',
  department: 'map-outline',
  region: 'map-outline',
} as const;

const MAX_CHOICES = 4;

interface Props {
  label: string;
  hideLabel?: boolean;
  value: Location;
  /** Until it has been recognised, what was typed comes with no position. */
  onChange(place: Location): void;
  /** For a search that runs at each change: says nothing of a name until it is finished and known. */
  settledOnly?: boolean;
  /** Also offers departments and regions. */
  withAreas?: boolean;
  /** Also offers the phone's position, and gives it here. */
  onLocated?(place: Location): void;
  error?: string;
  /** Shown beside the chosen place. */
  children?: ReactNode;
}

export function CityField({
  value,
  onChange,
  settledOnly,
  withAreas = false,
  onLocated,
  error,
  children,
  ...box
}: Props): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const [typed, setTyped] = useState('');
  const locating = useMutation({ mutationFn: locate });
  const { cities, answered, meant, trouble } = useCitySuggestions(typed.trim(), withAreas);

  // Someone who types "Lyon" and moves on means Lyon. Any doubt is put to the user instead.
  const taken = settledOnly && open ? undefined : meant;
  const take = useEffectEvent(onChange);
  useEffect(() => {
    if (taken) take(locationOf(taken));
  }, [taken]);

  // A new place replaces the typed text, though not under the user's fingers.
  const [shown, setShown] = useState(value.location);
  if (!open && shown !== value.location) {
    setShown(value.location);
    if (hasPlace(value) || value.location === '') setTyped('');
  }
  if (!open && meant && labelOf(meant) === value.location) setTyped('');

  function choose(place: Location, report = onChange): void {
    setTyped('');
    report(place);
  }

  function type(text: string): void {
    locating.reset();
    setTyped(text);
    const location = text.trim();
    if (settledOnly && location !== '') return;
    setShown(location);
    onChange({ ...ANYWHERE, location });
  }

  function findMe(): void {
    locating.mutate({ mayAsk: true }, { onSuccess: (place) => place && choose(place, onLocated) });
  }

  const inDoubt = !open && answered && !meant && cities.length > 0;
  return (
    <Column gap="xs">
      <SearchBox
        {...box}
        icon="location-outline"
        placeholder={t(withAreas ? 'cities.placeholderWithAreas' : 'cities.placeholder')}
        maxLength={100}
        selectTextOnFocus
        value={typed || value.location}
        onChangeText={type}
        onToggle={setOpen}
        clearLabel={open || typed || !children ? t('cities.clear') : null}
        hint={locating.isPending ? t('cities.locating') : undefined}
        error={inDoubt ? t('cities.which') : (trouble ?? error)}
        suggestions={cities.map((city) => ({
          icon: city === meant ? 'checkmark-circle' : ICONS[city.kind],
          label: labelOf(city),
          detail: city.kind === 'commune' ? undefined : t(`cities.kinds.${city.kind}`),
          onPick: () => choose(locationOf(city)),
        }))}
      >
        {!open && !typed && children}
        {onLocated && (
          <IconButton
            icon="locate"
            ink="accent"
            label={t('cities.nearMe')}
            disabled={locating.isPending}
            onPress={findMe}
          />
        )}
      </SearchBox>
      {inDoubt && (
        <ChipGroup role="group" label={t('cities.which')}>
          {cities.slice(0, MAX_CHOICES).map((city) => (
            <Chip
              key={city.code}
              icon={ICONS[city.kind]}
              label={labelOf(city)}
              onPress={() => choose(locationOf(city))}
            />
          ))}
        </ChipGroup>
      )}
      {locating.data === null && (
        <Column role="alert">
          <Callout mood="info" icon="navigate-outline" text={t('cities.typeInstead')} />
        </Column>
      )}
    </Column>
  );
}
