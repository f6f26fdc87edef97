import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/metrics';

import { Cover, type CoverSource } from './Cover';
import { FAN_COVERS } from './sampleCovers';

const OUTER_ROTATION_DEGREES = 9;

interface CoverFanProps {
  covers?: readonly CoverSource[];
  width?: number;
}

export function CoverFan({ covers = FAN_COVERS, width = 84 }: CoverFanProps) {
  const centerIndex = (covers.length - 1) / 2;

  return (
    <View style={styles.fan}>
      {covers.map((cover, index) => {
        const direction = Math.sign(index - centerIndex);
        const placement = {
          marginHorizontal: -width * 0.07,
          transform: [
            { translateY: Math.abs(index - centerIndex) * spacing.sm },
            { rotate: `${direction * OUTER_ROTATION_DEGREES}deg` },
          ],
        };
        return <Cover key={`${index}:${cover.seed}`} {...cover} width={width} style={placement} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  fan: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
});
