import * as features from '../screens';
import { TAB_NAMES, type Destination, type Feature, type StackParams } from './feature';
import { guarded } from './guarded';

export const FEATURES: Feature[] = Object.values(features);

export const TABS = TAB_NAMES.flatMap((name) =>
  FEATURES.flatMap(({ tabs }) => tabs?.[name] ?? []).map((tab) => ({
    ...tab,
    name,
    component: guarded(tab),
  })),
);

export const SCREENS = FEATURES.flatMap(
  ({ screens = {} }) => Object.entries(screens) as [keyof StackParams, Destination<object>][],
).map(([name, screen]) => ({ ...screen, name, component: guarded(screen) }));
