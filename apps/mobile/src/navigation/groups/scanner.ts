import type { LibraryItemKind } from '@/api/generated';
import { ScannerScreen } from '@/screens/scanner/ScannerScreen';

import { type ScreenGroup, SLIDE_UP_OPTIONS } from '../screenDefinition';

export type ScannerParamList = {
  Scanner: { purpose: 'add' | 'search'; mode?: 'single' | 'batch'; kind?: LibraryItemKind };
};

export const scannerScreens: ScreenGroup<ScannerParamList> = {
  Scanner: { getComponent: () => ScannerScreen, options: SLIDE_UP_OPTIONS },
};
