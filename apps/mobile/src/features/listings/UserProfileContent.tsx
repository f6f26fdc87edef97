import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ProfileItemKind, UserProfile } from '@/api/generated';
import { SegmentedControl } from '@/components/SegmentedControl';
import { KIND_LABELS } from '@/features/books/labels';
import { RatingList } from '@/features/ratings/RatingList';
import { formatProximity } from '@/features/users/formatting';
import { UserOverview } from '@/features/users/UserOverview';
import { formatMonth } from '@/lib/dates';
import { joinDetails } from '@/lib/text';
import { spacing } from '@/theme/metrics';

import { UserItemList } from './UserItemList';

type ProfileTab = ProfileItemKind | 'ratings';

interface UserProfileContentProps {
  profile: UserProfile;
  initialTab: ProfileTab;
}

export function UserProfileContent({ profile, initialTab }: UserProfileContentProps) {
  const { user } = profile;
  const [tab, setTab] = useState(initialTab);

  const header = (
    <View style={styles.header}>
      <UserOverview
        user={user}
        languages={profile.languages}
        offeredCount={profile.offered_count}
        details={joinDetails([formatProximity(user), `Joined ${formatMonth(profile.joined_at)}`])}
      />
      <SegmentedControl<ProfileTab>
        label="Profile sections"
        value={tab}
        onChange={setTab}
        options={[
          { value: 'offered', label: KIND_LABELS.offered, count: profile.offered_count },
          { value: 'wanted', label: KIND_LABELS.wanted, count: profile.wanted_count },
          { value: 'ratings', label: 'Ratings', count: user.rating_count },
        ]}
      />
    </View>
  );

  return tab === 'ratings' ? (
    <RatingList userId={user.id} header={header} />
  ) : (
    <UserItemList user={user} kind={tab} header={header} />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingBottom: spacing.sm },
});
