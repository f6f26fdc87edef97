import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';

import type { Community, Member, MembershipState } from '@/api/generated';
import { useCurrentUserId } from '@/auth/sessionStore';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { UserRow } from '@/features/users/UserRow';
import { UserStatsLine } from '@/features/users/UserStatsLine';

import { buildMemberActions } from './communityActions';
import { MemberMenu } from './MemberMenu';
import { useCommunityAction } from './useCommunityAction';

interface MemberRowProps {
  community: Community;
  member: Member;
  state: MembershipState;
}

function MemberControls({ community, member, state }: MemberRowProps) {
  const { user } = member;
  const isCurrentUser = useCurrentUserId() === user.id;
  const { runAction, isRunning } = useCommunityAction(community.id);
  const actions = buildMemberActions(community.id, user);

  switch (state) {
    case 'pending':
      return (
        <>
          <IconButton
            icon={X}
            label={`Decline ${user.display_name}`}
            isDisabled={isRunning}
            onPress={() => runAction(actions.decline)}
          />
          <IconButton
            icon={Check}
            label={`Approve ${user.display_name}`}
            variant="accent"
            isDisabled={isRunning}
            onPress={() => runAction(actions.approve)}
          />
        </>
      );
    case 'removed':
      return (
        <Button
          label="Allow back"
          accessibilityLabel={`Allow back ${user.display_name}`}
          variant="secondary"
          size="small"
          isBusy={isRunning}
          onPress={() => runAction(actions.revokeRemoval)}
        />
      );
    case 'active':
      return (
        <>
          {member.is_admin && <Badge label="Admin" tone="accent" />}
          {!isCurrentUser && <MemberMenu community={community} user={user} />}
        </>
      );
  }
}

export const MemberRow = memo(function MemberRow(props: MemberRowProps) {
  const { id, user } = props.member;
  const isCurrentUser = useCurrentUserId() === user.id;

  return (
    <UserRow
      user={user}
      subtitle={
        <UserStatsLine
          user={user}
          proximity={isCurrentUser ? 'You' : undefined}
          hasExchangeCount={props.state === 'active'}
        />
      }
    >
      {/* The key keeps a recycled row from inheriting another member's open sheet. */}
      <MemberControls key={id} {...props} />
    </UserRow>
  );
});
