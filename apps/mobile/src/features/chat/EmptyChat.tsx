import MessageCircle from 'lucide-react-native/icons/message-circle';
import { ScrollView } from 'react-native';

import type { Conversation } from '@/api/generated';
import { EmptyState } from '@/components/EmptyState';

import { getPeerName } from './chatText';

export function EmptyChat({ conversation: { peer, status } }: { conversation: Conversation }) {
  if (status !== 'open') {
    return <EmptyState icon={MessageCircle} title="No messages" />;
  }
  return (
    <ScrollView keyboardDismissMode="on-drag">
      <EmptyState
        icon={MessageCircle}
        title={`Say hello to ${getPeerName(peer)}`}
        message="Write a message, or tap + to propose a swap or a gift."
      />
    </ScrollView>
  );
}
