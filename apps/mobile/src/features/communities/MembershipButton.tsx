import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';

import type { Community } from '@/api/generated';
import { Button } from '@/components/Button';

import { buildJoinAction, buildLeaveAction, buildWithdrawAction } from './communityActions';
import { useCommunityAction } from './useCommunityAction';

export function MembershipButton({ community }: { community: Community }) {
  const navigation = useNavigation();
  const { runAction, isRunning } = useCommunityAction(community.id);
  const buttonProps = { size: 'small', isBusy: isRunning } as const;

  switch (community.membership_state) {
    case 'active':
      return (
        <Button
          {...buttonProps}
          label="Joined"
          icon={Check}
          variant="secondary"
          onPress={() => runAction(buildLeaveAction(community, () => navigation.goBack()))}
        />
      );
    case 'pending':
      return (
        <Button
          {...buttonProps}
          label="Requested"
          icon={Clock}
          variant="secondary"
          onPress={() => runAction(buildWithdrawAction(community))}
        />
      );
    case 'removed':
      return null;
    case null:
      return (
        <Button
          {...buttonProps}
          label={community.join_policy === 'open' ? 'Join' : 'Ask to join'}
          icon={Plus}
          onPress={() => runAction(buildJoinAction(community))}
        />
      );
  }
}
