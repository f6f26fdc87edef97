import type { ScreenGroup } from '../screenDefinition';

export type ChatParamList = {
  Chat:
    | { conversationId: string }
    | { userId: string; proposal?: { myItemId?: string; theirItemId?: string } };
  Rate: { exchangeId: string };
};

export const chatScreens: ScreenGroup<ChatParamList> = {};
