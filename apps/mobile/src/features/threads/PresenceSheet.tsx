import { Button } from '@/components/Button';
import { ListSkeleton } from '@/components/ListSkeleton';
import { PaginatedList } from '@/components/PaginatedList';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useOpenChat } from '@/features/chat/useOpenChat';
import { UserRow } from '@/features/users/UserRow';

import type { LivePresence, LivePresences } from './useLivePresences';

interface PresenceSheetProps extends LivePresences {
  isOpen: boolean;
  onClose: () => void;
}

export function PresenceSheet({ query, presences, isOpen, onClose }: PresenceSheetProps) {
  const openChat = useOpenChat();

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Reading near you" size="full">
      <PaginatedList<LivePresence>
        query={query}
        items={presences}
        loadingView={<ListSkeleton leading="avatar" />}
        emptyView={<Text variant="caption">Nobody else near you is reading this now.</Text>}
        renderItem={({ user, isLive }) => (
          <UserRow
            user={user}
            isLive={isLive}
            hasProfileLink={false}
            subtitle={
              isLive && (
                <Text variant="caption" color="successText">
                  Live now
                </Text>
              )
            }
          >
            <Button
              label="Message"
              accessibilityLabel={`Message ${user.display_name}`}
              variant="secondary"
              size="small"
              onPress={() => {
                onClose();
                openChat(user.id);
              }}
            />
          </UserRow>
        )}
      />
    </Sheet>
  );
}
