import type { ScreenGroup } from '../screenDefinition';

export type TransfersParamList = {
  ImportExport: undefined;
};

export const transfersScreens: ScreenGroup<TransfersParamList> = {};
