import {
  approveJoinRequest,
  type Community,
  declineJoinRequest,
  deleteCommunity,
  joinCommunity,
  leaveCommunity,
  removeCommunityMember,
  revokeMemberRemoval,
  transferAdminRole,
  type UserIdentity,
} from '@/api/generated';
import { getFirstName } from '@/lib/text';

import type { CommunityAction } from './useCommunityAction';

export function buildJoinAction(community: Community): CommunityAction {
  return {
    sendRequest: () => joinCommunity({ path: { community_id: community.id } }),
    successText: community.join_policy === 'open' ? `You joined ${community.name}` : 'Request sent',
  };
}

export function buildWithdrawAction(community: Community): CommunityAction {
  return {
    confirmation: {
      title: 'Withdraw your request?',
      confirmLabel: 'Withdraw',
      cancelLabel: 'Keep waiting',
      isDestructive: true,
    },
    sendRequest: () => leaveCommunity({ path: { community_id: community.id } }),
    successText: 'Request withdrawn',
  };
}

function describeLeaving(community: Community): string {
  if (community.is_admin) {
    return community.member_count > 1
      ? 'The longest-standing member becomes the admin.'
      : 'A community with no members left is deleted.';
  }
  return community.join_policy === 'approval'
    ? "To come back, you'll need the admin's approval again."
    : "You'll no longer see its books and board. You can join again at any time.";
}

/** The server deletes a community when its last member leaves. */
export function buildLeaveAction(community: Community, onDeleted: () => void): CommunityAction {
  const isLastMember = community.member_count === 1;
  return {
    confirmation: {
      title: `Leave ${community.name}?`,
      message: describeLeaving(community),
      confirmLabel: 'Leave',
      isDestructive: true,
    },
    sendRequest: async () => {
      await leaveCommunity({ path: { community_id: community.id } });
      if (isLastMember) {
        onDeleted();
      }
    },
    successText: `You left ${community.name}`,
  };
}

export function buildDeleteAction(community: Community, onDeleted: () => void): CommunityAction {
  return {
    confirmation: {
      title: `Delete ${community.name}?`,
      message: "Its board and member list are deleted for everyone. This can't be undone.",
      confirmLabel: 'Delete',
      isDestructive: true,
    },
    sendRequest: () => deleteCommunity({ path: { community_id: community.id } }).then(onDeleted),
    successText: 'Community deleted',
  };
}

export function buildMemberActions(communityId: string, user: UserIdentity) {
  const path = { community_id: communityId, user_id: user.id };
  const name = getFirstName(user.display_name);

  return {
    approve: {
      sendRequest: () => approveJoinRequest({ path }),
      successText: `${name} is now a member`,
    },
    decline: {
      confirmation: {
        title: `Decline ${name}'s request?`,
        message: "They aren't notified, and can ask again.",
        confirmLabel: 'Decline',
        isDestructive: true,
      },
      sendRequest: () => declineJoinRequest({ path }),
      successText: 'Request declined',
    },
    remove: {
      confirmation: {
        title: `Remove ${name}?`,
        message: "They lose access, and can't join again unless you allow them back.",
        confirmLabel: 'Remove',
        isDestructive: true,
      },
      sendRequest: () => removeCommunityMember({ path }),
      successText: `${name} was removed`,
    },
    revokeRemoval: {
      sendRequest: () => revokeMemberRemoval({ path }),
      successText: `${name} can join again`,
    },
    transferAdminRole: {
      confirmation: {
        title: `Make ${name} the admin?`,
        message: 'You stay a member. Only they can hand the role back.',
        confirmLabel: 'Hand over',
        isDestructive: true,
      },
      sendRequest: () =>
        transferAdminRole({ path: { community_id: communityId }, body: { user_id: user.id } }),
      successText: `${name} is now the admin`,
    },
  } satisfies Record<string, CommunityAction>;
}
