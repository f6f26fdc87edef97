import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { LibraryItemKind } from '@/api/generated';

import type { GuestParamList, ProfileSetupParamList } from './groups/auth';
import type { ChatParamList } from './groups/chat';
import type { CommunitiesParamList } from './groups/communities';
import type { HomeParamList } from './groups/home';
import type { LibraryParamList } from './groups/library';
import type { ListingsParamList } from './groups/listings';
import type { ProfileParamList } from './groups/profile';
import type { ScannerParamList } from './groups/scanner';
import type { ThreadsParamList } from './groups/threads';
import type { TransfersParamList } from './groups/transfers';

export type TabParamList = {
  Home: undefined;
  Library: { kind?: LibraryItemKind } | undefined;
  Chats: undefined;
  Communities: undefined;
  Search: { query?: string } | undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & GuestParamList &
  ProfileSetupParamList &
  ProfileParamList &
  LibraryParamList &
  ScannerParamList &
  TransfersParamList &
  HomeParamList &
  ListingsParamList &
  ChatParamList &
  CommunitiesParamList &
  ThreadsParamList;

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  RootScreenProps<'Tabs'>
>;

declare global {
  // React Navigation types `useNavigation` through this namespace and interface.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
