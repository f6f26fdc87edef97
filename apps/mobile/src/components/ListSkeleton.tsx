import { StyleSheet, View } from 'react-native';

import { coverWidths, radii, spacing } from '@/theme/metrics';

import { Skeleton } from './Skeleton';
import { SkeletonGroup } from './SkeletonGroup';

const LEADING_SHAPES = {
  cover: { width: coverWidths.row, height: coverWidths.row * 1.5, radius: 5 },
  avatar: { width: 48, height: 48, radius: radii.pill },
  tile: { width: 68, height: 68, radius: radii.lg },
};

interface ListSkeletonProps {
  leading?: keyof typeof LEADING_SHAPES;
  rowCount?: number;
}

export function ListSkeleton({ leading = 'cover', rowCount = 6 }: ListSkeletonProps) {
  return (
    <SkeletonGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton {...LEADING_SHAPES[leading]} />
          <View style={styles.lines}>
            <Skeleton width={index % 2 === 0 ? '62%' : '48%'} height={14} />
            <Skeleton width="36%" height={12} />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  lines: { flex: 1, gap: 10 },
});
