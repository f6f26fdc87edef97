import type { ScreenGroup } from '../screenDefinition';

export type HomeParamList = {
  Matches: undefined;
};

export const homeScreens: ScreenGroup<HomeParamList> = {};
