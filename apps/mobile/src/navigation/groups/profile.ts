import type { ScreenGroup } from '../screenDefinition';

export type ProfileParamList = {
  Profile: undefined;
};

export const profileScreens: ScreenGroup<ProfileParamList> = {};
