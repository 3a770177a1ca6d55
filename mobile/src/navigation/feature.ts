import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ParseKeys } from 'i18next';
import type { ComponentType } from 'react';
import type { RefusalTable } from '@shared/api/refusal';
import type { Access } from '@shared/api/route';
import type { Translated } from '@shared/language';
import type { PathParams, ScreenName } from '@shared/links';
import type { IconName } from '../components/Icon';
import type { UnsentWork } from '../data/unsent';

export const TAB_NAMES = ['Search', 'Applications', 'Alerts', 'Work', 'Account'] as const;
export type TabName = (typeof TAB_NAMES)[number];
export type TabParams = Record<TabName, undefined>;

/** What a screen may be given beyond its path's parameters. They are strings, so that a link can hold them. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type -- A feature adds its own.
export interface OptionalParams {}

export type StackName = Exclude<ScreenName, TabName>;
type ParamsOf<Name extends StackName> = Name extends keyof OptionalParams
  ? PathParams<Name> extends undefined
    ? OptionalParams[Name] | undefined
    : OptionalParams[Name] & PathParams<Name>
  : PathParams<Name>;

export type StackParams = { [Name in StackName]: ParamsOf<Name> } & {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
};
export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's way to type `useNavigation`.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}

/** The five doors of the worker's home, then the groups of the Account tab. */
export type MenuGroup =
  'schedule' | 'hours' | 'money' | 'papers' | 'agency' | 'file' | 'settings' | 'data';

interface MenuEntry {
  group: MenuGroup;
  /** Its place in the group, lowest first. */
  rank: number;
  icon: IconName;
  /** Where it is not the screen's own. */
  title?: ParseKeys;
  hint: ParseKeys;
}

export interface Destination<Props> {
  /** Called as the screen opens, so that its code does not run at the start of the app. */
  getComponent(): ComponentType<Props>;
  title: ParseKeys;
  /** Anyone else gets the way to sign in, or to link their account, in its place. */
  access: Exclude<Access, 'agency'>;
  headerShown?: false;
  /** The row that leads here, for a screen that needs no parameter. */
  menu?: MenuEntry;
}

/** What a tab's badge counts. */
export interface Waiting {
  count: number;
  /** For news, which no longer waits once its tab has been opened. */
  onOpen?(): void;
}

export interface TabDestination extends Destination<object> {
  icon: { idle: IconName; active: IconName };
  useWaiting?(): Waiting;
}

/** What stands in a screen's place for someone who lacks its access level. */
export type Gates = Record<'account' | 'worker', ComponentType>;

/** Everything that one folder of screens plugs into the app. What a function gives is loaded when it is called. */
export interface Feature {
  texts(): Translated<unknown>;
  /** Those that its routes answer with, so that the phone words them in its own language. */
  refusals?(): RefusalTable[];
  /** Its stores of unsent work, so that a wipe names what it loses. */
  unsent?(): UnsentWork[];
  tabs?: Partial<Record<TabName, TabDestination>>;
  screens?: { [Name in StackName]?: Destination<ScreenProps<Name>> };
  gates?: Partial<Gates>;
  /** The keys of its files whose copies stay on the phone, to be read with no signal. Never the vault's. */
  lastingFiles?(): string[];
  /** Mounted after the first screen and for as long as the app runs, for work that belongs to no screen. */
  Background?: ComponentType;
}
