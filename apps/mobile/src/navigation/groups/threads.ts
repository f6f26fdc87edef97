import type { ScreenGroup } from '../screenDefinition';

export type ThreadsParamList = {
  BookThread: { bookId: string };
  ReadingNow: undefined;
};

export const threadsScreens: ScreenGroup<ThreadsParamList> = {};
