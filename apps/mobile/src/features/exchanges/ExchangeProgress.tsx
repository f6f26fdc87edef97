import { StyleSheet, View } from 'react-native';

import type { Exchange, ExchangeState } from '@/api/generated';
import { Badge } from '@/components/Badge';
import { StepProgress } from '@/components/StepProgress';

const STEPS = ['Proposed', 'Accepted', 'Meeting', 'Done'];

const STEP_INDEXES: Record<Exclude<ExchangeState, 'declined' | 'cancelled'>, number> = {
  proposed: 0,
  accepted: 1,
  meeting_set: 2,
  completed_one: 2,
  completed: 3,
};

export function ExchangeProgress({ exchange: { state } }: { exchange: Exchange }) {
  if (state === 'declined' || state === 'cancelled') {
    return (
      <View style={styles.outcome}>
        <Badge label={state === 'declined' ? 'Declined' : 'Cancelled'} />
      </View>
    );
  }
  return <StepProgress steps={STEPS} currentIndex={STEP_INDEXES[state]} />;
}

const styles = StyleSheet.create({
  outcome: { alignItems: 'center' },
});
