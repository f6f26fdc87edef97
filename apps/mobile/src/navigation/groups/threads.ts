import { BookThreadScreen } from '@/screens/threads/BookThreadScreen';
import { ReadingNowScreen } from '@/screens/threads/ReadingNowScreen';

import type { ScreenGroup } from '../screenDefinition';

export type ThreadsParamList = {
  BookThread: { bookId: string };
  ReadingNow: undefined;
};

export const threadsScreens: ScreenGroup<ThreadsParamList> = {
  BookThread: { getComponent: () => BookThreadScreen, path: 'books/:bookId/thread' },
  ReadingNow: { getComponent: () => ReadingNowScreen, path: 'reading-now' },
};
