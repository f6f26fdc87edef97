import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '@/components/SectionHeader';
import { MatchCardSkeleton } from '@/features/matches/MatchCardSkeleton';
import { spacing } from '@/theme/metrics';

export function MatchRailSkeleton() {
  return (
    <View style={styles.section}>
      <SectionHeader title="Your matches" />
      <MatchCardSkeleton />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
});
