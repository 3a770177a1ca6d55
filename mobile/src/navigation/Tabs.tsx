import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../data/session';
import { useDrawn } from '../hooks/useDrawn';
import { useInView } from '../hooks/useInView';
import { useDestinations } from './destinations';
import type { TabParams } from './feature';
import { Header } from './Header';
import { TabBar } from './TabBar';

const { Navigator, Screen } = createBottomTabNavigator<TabParams>();

export function Tabs(): ReactNode {
  const { t } = useTranslation();
  const { tabs } = useDestinations();
  const [linked] = useState(() => Boolean(useSession.getState().profile?.workerRef));
  // When a link starts the app, its screen covers the tabs, and is drawn and read before them.
  const due = useDrawn(useInView());
  if (!due) return null;
  return (
    <Navigator
      initialRouteName={tabs.find(({ name }) => linked && name === 'Work')?.name}
      backBehavior="initialRoute"
      tabBar={(props) => <TabBar {...props} />}
    >
      {tabs.map(({ name, component, title, icon }) => (
        <Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(title),
            header: ({ options }) => (
              <Header title={options.title} icon={icon.active}>
                {options.headerRight?.({ canGoBack: false })}
              </Header>
            ),
          }}
        />
      ))}
    </Navigator>
  );
}
