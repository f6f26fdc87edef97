import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CheckCheck from 'lucide-react-native/icons/check-check';
import MessageCircle from 'lucide-react-native/icons/message-circle';

import type { ConversationFilter } from '@/api/generated';
import { EmptyState } from '@/components/EmptyState';

export function EmptyConversationList({ filter }: { filter: ConversationFilter }) {
  const navigation = useNavigation();

  switch (filter) {
    case 'all':
      return (
        <EmptyState
          icon={MessageCircle}
          title="No chats yet"
          message="Find a book near you and message its owner. Your chats and swaps appear here."
          action={{
            label: 'Find books nearby',
            onPress: () => navigation.navigate('Tabs', { screen: 'Search' }),
          }}
        />
      );
    case 'exchanges':
      return (
        <EmptyState
          icon={ArrowLeftRight}
          title="No exchanges under way"
          message="Propose a swap or a gift from a match or from any chat."
          action={{ label: 'See your matches', onPress: () => navigation.navigate('Matches') }}
        />
      );
    case 'unread':
      return <EmptyState icon={CheckCheck} title="You're all caught up" />;
  }
}
