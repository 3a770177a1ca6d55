import type { Feature } from '../../navigation/feature';
import { AccountScreen } from './AccountScreen';
import { AccountUpkeep } from './AccountUpkeep';
import { ChangeEmailScreen } from './ChangeEmailScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { DisplayScreen } from './DisplayScreen';
import { ExportScreen } from './ExportScreen';
import { ProfileScreen } from './ProfileScreen';
import { SignInScreen } from './SignInScreen';
import { WelcomeScreen } from './WelcomeScreen';

declare module '../../navigation/feature' {
  interface StackScreens {
    Welcome: undefined;
    SignIn: undefined;
    Profile: undefined;
    ChangeEmail: undefined;
    Display: undefined;
    Export: undefined;
    DeleteAccount: undefined;
  }
}

export const accounts: Feature = {
  tabs: {
    Account: {
      component: AccountScreen,
      path: 'account',
      title: 'accounts.tab',
      access: 'public',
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
    Profile: {
      component: ProfileScreen,
      path: 'profile',
      title: 'accounts.profile.title',
      access: 'account',
    },
    ChangeEmail: {
      component: ChangeEmailScreen,
      path: 'profile/email',
      title: 'accounts.email.title',
      access: 'account',
    },
    Display: {
      component: DisplayScreen,
      path: 'display',
      title: 'accounts.menu.Display.title',
      access: 'public',
    },
    Export: {
      component: ExportScreen,
      path: 'export',
      title: 'accounts.menu.Export.title',
      access: 'account',
    },
    DeleteAccount: {
      component: DeleteAccountScreen,
      path: 'delete-account',
      title: 'accounts.menu.DeleteAccount.title',
      access: 'account',
    },
  },
  Background: AccountUpkeep,
};
