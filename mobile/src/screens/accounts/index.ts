import type { Feature } from '../../navigation/feature';
import { AccountScreen } from './AccountScreen';
import { SignInScreen } from './SignInScreen';
import { WelcomeScreen } from './WelcomeScreen';

declare module '../../navigation/feature' {
  interface StackScreens {
    Welcome: undefined;
    SignIn: undefined;
  }
}

export const accounts: Feature = {
  tabs: {
    Account: {
      component: AccountScreen,
      path: 'account',
      title: 'accounts.tab',
      access: 'account',
      icon: { idle: 'person-circle-outline', active: 'person-circle' },
    },
  },
  screens: {
    Welcome: {
      component: WelcomeScreen,
      path: 'welcome',
      title: 'accounts.welcome.title',
      access: 'public',
      headerShown: false,
    },
    SignIn: {
      component: SignInScreen,
      path: 'sign-in',
      title: 'accounts.signIn.title',
      access: 'public',
    },
  },
};
