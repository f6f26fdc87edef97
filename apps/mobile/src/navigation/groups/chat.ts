import type { ProposalDraft, ProposalPrefill } from '@/features/exchanges/proposals/proposalDraft';
import { ChatScreen } from '@/screens/chat/ChatScreen';
import { MeetingScreen } from '@/screens/chat/MeetingScreen';
import { ProposalScreen } from '@/screens/chat/ProposalScreen';
import { RateScreen } from '@/screens/chat/RateScreen';

import { type ScreenGroup, SLIDE_UP_OPTIONS } from '../screenDefinition';

export type ChatParamList = {
  Chat: { conversationId: string } | { userId: string; proposal?: ProposalPrefill };
  Proposal: { conversationId: string; draft: ProposalDraft };
  Meeting: { exchangeId: string };
  Rate: { exchangeId: string };
};

export const chatScreens: ScreenGroup<ChatParamList> = {
  Chat: { getComponent: () => ChatScreen, path: 'chats/:conversationId' },
  Proposal: { getComponent: () => ProposalScreen, options: SLIDE_UP_OPTIONS },
  Meeting: { getComponent: () => MeetingScreen, options: SLIDE_UP_OPTIONS },
  Rate: { getComponent: () => RateScreen, options: SLIDE_UP_OPTIONS },
};
