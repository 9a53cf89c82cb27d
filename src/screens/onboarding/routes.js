import { CodeScreen } from './CodeScreen';
import { ProfileSetupScreen } from './ProfileSetupScreen';
import { SignInScreen } from './SignInScreen';
import { WelcomeScreen } from './WelcomeScreen';

export const signedOutRoutes = [
  { name: 'Welcome', component: WelcomeScreen },
  { name: 'SignIn', component: SignInScreen },
  { name: 'Code', component: CodeScreen },
];

export const profileSetupRoutes = [{ name: 'ProfileSetup', component: ProfileSetupScreen }];
