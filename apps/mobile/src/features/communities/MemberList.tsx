import Share from 'lucide-react-native/icons/share';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserX from 'lucide-react-native/icons/user-x';

import type { Community, MembershipState } from '@/api/generated';
import { useCommunityMembers } from '@/api/hooks/communities';
import { EmptyState } from '@/components/EmptyState';
import { ListSkeleton } from '@/components/ListSkeleton';
import { PaginatedList } from '@/components/PaginatedList';

import { MemberRow } from './MemberRow';
import { useShareInvitation } from './useShareInvitation';

interface MemberListProps {
  community: Community;
  state: MembershipState;
}

export function MemberList({ community, state }: MemberListProps) {
  const membersQuery = useCommunityMembers(community.id, state);
  const shareInvitation = useShareInvitation(community);

  return (
    <PaginatedList
      query={membersQuery}
      renderItem={(member) => <MemberRow community={community} member={member} state={state} />}
      loadingView={<ListSkeleton leading="avatar" />}
      emptyView={
        state === 'removed' ? (
          <EmptyState
            icon={UserX}
            title="Nobody has been removed"
            message="Members you remove are listed here, so you can allow them back."
          />
        ) : (
          <EmptyState
            icon={UserPlus}
            title="No requests waiting"
            message="Invite readers who would enjoy this community."
            action={{ label: 'Invite readers', icon: Share, onPress: shareInvitation }}
          />
        )
      }
    />
  );
}
