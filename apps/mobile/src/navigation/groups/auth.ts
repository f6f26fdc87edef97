import { ForgotPasswordScreen } from '@/screens/auth/ForgotPasswordScreen';
import { PasswordResetScreen } from '@/screens/auth/PasswordResetScreen';
import { PhoneCodeScreen } from '@/screens/auth/PhoneCodeScreen';
import { PhoneSignInScreen } from '@/screens/auth/PhoneSignInScreen';
import { RegistrationScreen } from '@/screens/auth/RegistrationScreen';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { WelcomeScreen } from '@/screens/auth/WelcomeScreen';
import { ProfileSetupScreen } from '@/screens/profile/ProfileSetupScreen';

import type { ScreenGroup } from '../screenDefinition';

export type GuestParamList = {
  Welcome: undefined;
  Registration: undefined;
  SignIn: { email: string } | undefined;
  ForgotPassword: { email: string };
  PasswordReset: { email: string };
  PhoneSignIn: undefined;
  PhoneCode: { phone: string; country?: string };
};

export type ProfileSetupParamList = {
  ProfileSetup: undefined;
};

export const guestScreens: ScreenGroup<GuestParamList> = {
  Welcome: { getComponent: () => WelcomeScreen },
  Registration: { getComponent: () => RegistrationScreen },
  SignIn: { getComponent: () => SignInScreen },
  ForgotPassword: { getComponent: () => ForgotPasswordScreen },
  PasswordReset: { getComponent: () => PasswordResetScreen },
  PhoneSignIn: { getComponent: () => PhoneSignInScreen },
  PhoneCode: { getComponent: () => PhoneCodeScreen },
};

export const profileSetupScreens: ScreenGroup<ProfileSetupParamList> = {
  ProfileSetup: { getComponent: () => ProfileSetupScreen },
};
