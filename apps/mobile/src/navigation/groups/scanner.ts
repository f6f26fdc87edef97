import type { LibraryItemKind } from '@/api/generated';
import { ScannerScreen } from '@/screens/scanner/ScannerScreen';

import type { ScreenGroup } from '../screenDefinition';

export type ScannerParamList = {
  Scanner: { purpose: 'add' | 'search'; mode?: 'single' | 'batch'; kind?: LibraryItemKind };
};

export const scannerScreens: ScreenGroup<ScannerParamList> = {
  Scanner: { getComponent: () => ScannerScreen, options: { animation: 'slide_from_bottom' } },
};
