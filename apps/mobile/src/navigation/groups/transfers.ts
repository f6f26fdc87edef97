import { ImportExportScreen } from '@/screens/transfers/ImportExportScreen';

import type { ScreenGroup } from '../screenDefinition';

export type TransfersParamList = {
  ImportExport: undefined;
};

export const transfersScreens: ScreenGroup<TransfersParamList> = {
  ImportExport: { getComponent: () => ImportExportScreen, path: 'import' },
};
