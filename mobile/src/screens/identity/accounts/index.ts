import { accountRefusals } from '@shared/identity/accounts/refusals';
import { codeRefusals } from '@shared/identity/codes/refusals';
import type { Feature } from '../../../navigation/feature';
import { AccountUpkeep } from './AccountUpkeep';
import { ChangeEmailScreen } from './ChangeEmailScreen';
import { SignInPrompt } from './SignInPrompt';
import { SignInScreen } from './SignInScreen';
import { texts } from './texts';
import { WelcomeScreen } from './WelcomeScreen';

export const accounts: Feature = {
  texts: () => texts,
  refusals: () => [accountRefusals, codeRefusals],
  gates: { account: SignInPrompt },
  screens: {
    Welcome: {
      getComponent: () => WelcomeScreen,
      title: 'accounts.welcome.title',
      access: 'public',
      headerShown: false,
    },
    SignIn: {
      getComponent: () => SignInScreen,
      title: 'accounts.signIn.title',
      access: 'public',
    },
    ChangeEmail: {
      getComponent: () => ChangeEmailScreen,
      title: 'accounts.email.title',
      access: 'account',
    },
  },
  Background: AccountUpkeep,
};
