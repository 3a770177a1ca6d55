import { DefaultTheme, NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackHeaderProps,
} from '@react-navigation/native-stack';
import { createURL } from 'expo-linking';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Portal } from 'react-native-paper';
import { SCREEN_PATHS, type ScreenName } from '@shared/links';
import { LossNotice } from '../components/LossNotice';
import { usePreferences } from '../data/preferences';
import { useDrawn } from '../hooks/useDrawn';
import { useLiveSession } from '../hooks/useLiveSession';
import { useTheme } from '../theme';
import { DestinationsContext, destinationsOf, type Destinations } from './destinations';
import type { Feature, StackParams } from './feature';
import { Header } from './Header';
import { Tabs } from './Tabs';

const { Navigator, Screen } = createNativeStackNavigator<StackParams>();

function pathsOf(destinations: { name: ScreenName }[]): Record<string, string> {
  return Object.fromEntries(destinations.map(({ name }) => [name, SCREEN_PATHS[name]]));
}

function linkingOf({ tabs, screens }: Destinations): LinkingOptions<StackParams> {
  return {
    prefixes: [createURL('/')],
    config: {
      initialRouteName: 'Tabs',
      screens: { Tabs: { screens: pathsOf(tabs) }, ...pathsOf(screens) },
    },
  };
}

function stackHeader({ options, navigation, back }: NativeStackHeaderProps): ReactNode {
  return (
    <Header
      title={typeof options.headerTitle === 'string' ? options.headerTitle : options.title}
      onBack={back && navigation.goBack}
    >
      {options.headerRight?.({ canGoBack: Boolean(back) })}
    </Header>
  );
}

function Backgrounds({ features }: { features: Feature[] }): ReactNode {
  const drawn = useDrawn();
  return drawn && features.map(({ Background }, index) => Background && <Background key={index} />);
}

export function Navigation({ features }: { features: Feature[] }): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const [welcomed] = useState(() => usePreferences.getState().welcomed);
  const [destinations] = useState(() => destinationsOf(features));
  const [linking] = useState(() => linkingOf(destinations));
  useLiveSession();

  const navigationTheme = useMemo(() => {
    const { dark, accent: primary, background, surface: card, text, border } = theme;
    return {
      ...DefaultTheme,
      dark,
      colors: { primary, background, card, text, border, notification: primary },
    };
  }, [theme]);

  return (
    <DestinationsContext value={destinations}>
      <NavigationContainer linking={linking} theme={navigationTheme}>
        {/* Sheets and dialogs open here, where they can still navigate. */}
        <Portal.Host>
          <Navigator
            initialRouteName={welcomed ? 'Tabs' : 'Welcome'}
            screenOptions={{ header: stackHeader }}
          >
            <Screen name="Tabs" component={Tabs} options={{ headerShown: false }} />
            {destinations.screens.map(({ name, component, title, headerShown }) => (
              <Screen
                key={name}
                name={name}
                component={component}
                options={() => ({ title: t(title), headerShown })}
              />
            ))}
          </Navigator>
          <Backgrounds features={features} />
          <LossNotice />
        </Portal.Host>
      </NavigationContainer>
    </DestinationsContext>
  );
}
