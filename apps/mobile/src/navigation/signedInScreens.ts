import { chatScreens } from './groups/chat';
import { communitiesScreens } from './groups/communities';
import { homeScreens } from './groups/home';
import { libraryScreens } from './groups/library';
import { listingsScreens } from './groups/listings';
import { profileScreens } from './groups/profile';
import { scannerScreens } from './groups/scanner';
import { threadsScreens } from './groups/threads';
import { transfersScreens } from './groups/transfers';
import { MainTabs } from './MainTabs';
import type { ScreenGroup } from './screenDefinition';
import type { RootStackParamList } from './types';

export const signedInScreens: ScreenGroup<RootStackParamList> = {
  Tabs: { getComponent: () => MainTabs },
  ...homeScreens,
  ...libraryScreens,
  ...scannerScreens,
  ...transfersScreens,
  ...listingsScreens,
  ...chatScreens,
  ...communitiesScreens,
  ...threadsScreens,
  ...profileScreens,
};
