import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ParseKeys } from 'i18next';
import type { ComponentType } from 'react';
import type { Access } from '@shared/api/route';
import type { IconName } from '../components/Icon';

export const TAB_NAMES = ['Search', 'Applications', 'Alerts', 'Work', 'Account'] as const;
type TabName = (typeof TAB_NAMES)[number];
export type TabParams = Record<TabName, undefined>;

/** Every stack screen and its parameters. Each domain adds its own, beside its screens. */
export interface StackScreens {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
}
export type StackParams = { [Name in keyof StackScreens]: StackScreens[Name] };
export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's way to type `useNavigation`.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}

export interface Destination<Props> {
  component: ComponentType<Props>;
  /** Its deep link: `contracts/:id`. Parameters are strings, so that a link can hold them. */
  path: string;
  title: ParseKeys;
  /** Anyone else gets the way to sign in, or to link their account, in its place. */
  access: Exclude<Access, 'agency'>;
  headerShown?: false;
}

interface TabDestination extends Destination<object> {
  icon: { idle: IconName; active: IconName };
}

/** Everything that one folder of screens plugs into the app. */
export interface Feature {
  tabs?: Partial<Record<TabName, TabDestination>>;
  screens?: { [Name in keyof StackParams]?: Destination<ScreenProps<Name>> };
  /** Mounted for as long as the app runs, for work that belongs to no screen. */
  Background?: ComponentType;
}
