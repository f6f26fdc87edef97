import { AboutScreen } from '@/screens/profile/AboutScreen';
import { AccountScreen } from '@/screens/profile/AccountScreen';
import { AccountDeletionScreen } from '@/screens/profile/AccountDeletionScreen';
import { AppearanceSettingsScreen } from '@/screens/profile/AppearanceSettingsScreen';
import { BlockedUsersScreen } from '@/screens/profile/BlockedUsersScreen';
import { EditProfileScreen } from '@/screens/profile/EditProfileScreen';
import { EmailVerificationScreen } from '@/screens/profile/EmailVerificationScreen';
import { LocationSettingsScreen } from '@/screens/profile/LocationSettingsScreen';
import { NotificationSettingsScreen } from '@/screens/profile/NotificationSettingsScreen';
import { PasswordChangeScreen } from '@/screens/profile/PasswordChangeScreen';
import { PrivacySettingsScreen } from '@/screens/profile/PrivacySettingsScreen';
import { ProfileScreen } from '@/screens/profile/ProfileScreen';
import { ReceivedRatingsScreen } from '@/screens/profile/ReceivedRatingsScreen';

import type { ScreenGroup } from '../screenDefinition';

export type ProfileParamList = {
  Profile: undefined;
  EditProfile: undefined;
  LocationSettings: undefined;
  ReceivedRatings: undefined;
  NotificationSettings: undefined;
  AppearanceSettings: undefined;
  PrivacySettings: undefined;
  BlockedUsers: undefined;
  Account: undefined;
  EmailVerification: undefined;
  PasswordChange: undefined;
  AccountDeletion: undefined;
  About: undefined;
};

export const profileScreens: ScreenGroup<ProfileParamList> = {
  Profile: { getComponent: () => ProfileScreen, path: 'profile' },
  EditProfile: { getComponent: () => EditProfileScreen },
  LocationSettings: { getComponent: () => LocationSettingsScreen },
  ReceivedRatings: { getComponent: () => ReceivedRatingsScreen },
  NotificationSettings: { getComponent: () => NotificationSettingsScreen },
  AppearanceSettings: { getComponent: () => AppearanceSettingsScreen },
  PrivacySettings: { getComponent: () => PrivacySettingsScreen },
  BlockedUsers: { getComponent: () => BlockedUsersScreen },
  Account: { getComponent: () => AccountScreen },
  EmailVerification: { getComponent: () => EmailVerificationScreen },
  PasswordChange: { getComponent: () => PasswordChangeScreen },
  AccountDeletion: { getComponent: () => AccountDeletionScreen },
  About: { getComponent: () => AboutScreen },
};
