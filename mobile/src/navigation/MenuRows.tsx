import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '../components/MenuRow';
import { useProfile } from '../data/session';
import { useDestinations } from './destinations';
import type { MenuGroup, StackName } from './feature';

interface Props {
  group: MenuGroup;
  /** What to say under a row in place of its usual hint. */
  hints?: Partial<Record<StackName, string>>;
}

/** A row for each screen that has put itself in this group. Signed out, only the public ones. */
export function MenuRows({ group, hints }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const signedIn = useProfile() !== null;
  return useDestinations()
    .screens.filter(({ access }) => signedIn || access === 'public')
    .flatMap(({ name, title, menu }) => (menu?.group === group ? { name, title, ...menu } : []))
    .sort((a, b) => a.rank - b.rank)
    .map(({ name, icon, title, hint }) => (
      <MenuRow
        key={name}
        icon={icon}
        title={t(title)}
        subtitle={hints?.[name] ?? t(hint)}
        onPress={() => navigation.dispatch(CommonActions.navigate(name))}
      />
    ));
}
