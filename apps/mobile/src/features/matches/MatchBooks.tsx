import { StyleSheet, View } from 'react-native';

import type { Match } from '@/api/generated';
import { ExchangeArrows } from '@/features/exchanges/ExchangeArrows';

import { listMatchSides } from './matchSides';
import { MutualMatchBook } from './MutualMatchBook';
import { OneWayMatchBook } from './OneWayMatchBook';
import { useMutualCoverWidth } from './useMutualCoverWidth';

export function MatchBooks({ match }: { match: Match }) {
  const coverWidth = useMutualCoverWidth();
  const [firstSide, secondSide] = listMatchSides(match);

  if (!firstSide || !secondSide) {
    return firstSide && <OneWayMatchBook side={firstSide} />;
  }
  return (
    <View style={styles.row}>
      <MutualMatchBook side={firstSide} coverWidth={coverWidth} />
      <ExchangeArrows coverWidth={coverWidth} />
      <MutualMatchBook side={secondSide} coverWidth={coverWidth} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
});
