import { MatchListScreen } from '@/screens/home/MatchListScreen';

import type { ScreenGroup } from '../screenDefinition';

export type HomeParamList = {
  Matches: undefined;
};

export const homeScreens: ScreenGroup<HomeParamList> = {
  Matches: { getComponent: () => MatchListScreen, path: 'matches' },
};
