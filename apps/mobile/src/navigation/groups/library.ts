import type { Book, LibraryItemKind } from '@/api/generated';
import { AddBookScreen } from '@/screens/library/AddBookScreen';
import { PhotoViewerScreen } from '@/screens/library/PhotoViewerScreen';

import type { ScreenGroup } from '../screenDefinition';

export type LibraryParamList = {
  AddBook:
    | { kind?: LibraryItemKind; isbn?: string; title?: string; book?: Book; itemId?: string }
    | undefined;
  PhotoViewer: { urls: string[]; index: number };
};

export const libraryScreens: ScreenGroup<LibraryParamList> = {
  AddBook: { getComponent: () => AddBookScreen },
  PhotoViewer: { getComponent: () => PhotoViewerScreen, options: { animation: 'fade' } },
};
