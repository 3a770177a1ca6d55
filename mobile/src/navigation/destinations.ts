import { createContext, use, type ComponentType } from 'react';
import {
  TAB_NAMES,
  type Destination,
  type Feature,
  type Gates,
  type StackName,
  type TabDestination,
  type TabName,
} from './feature';
import { guarded } from './guarded';

interface Routed<Name> {
  name: Name;
  /** The screen behind its gate. */
  component: ComponentType<object>;
}

export interface Destinations {
  features: Feature[];
  tabs: (TabDestination & Routed<TabName>)[];
  screens: (Destination<object> & Routed<StackName>)[];
}

export function destinationsOf(features: Feature[]): Destinations {
  const gates: Gates = Object.assign({}, ...features.map((feature) => feature.gates));
  return {
    features,
    tabs: TAB_NAMES.flatMap((name) =>
      features
        .flatMap(({ tabs }) => tabs?.[name] ?? [])
        .map((tab) => ({ ...tab, name, component: guarded(tab, gates) })),
    ),
    screens: features
      .flatMap(({ screens = {} }) => Object.entries(screens) as [StackName, Destination<object>][])
      .map(([name, screen]) => ({ ...screen, name, component: guarded(screen, gates) })),
  };
}

export const DestinationsContext = createContext<Destinations>({
  features: [],
  tabs: [],
  screens: [],
});

export function useDestinations(): Destinations {
  return use(DestinationsContext);
}
