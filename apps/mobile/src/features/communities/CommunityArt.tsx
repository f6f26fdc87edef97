import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { getCoverArt } from '@/theme/coverArt';
import { radii } from '@/theme/metrics';

// The lower part of a 200 x 300 cover pattern, where its shapes are.
const VIEW_BOX = '0 140 200 160';

interface CommunityArtProps {
  communityId: string;
  width: number | '100%';
  height: number;
}

export function CommunityArt({ communityId, width, height }: CommunityArtProps) {
  const { palette, pattern } = getCoverArt(communityId);

  return (
    <View
      aria-hidden
      style={[styles.frame, { width, height, backgroundColor: palette.background }]}
    >
      <Svg width="100%" height="100%" viewBox={VIEW_BOX} preserveAspectRatio="xMidYMid slice">
        {pattern.map(({ path, color, strokeWidth }) => (
          <Path
            key={color}
            d={path}
            fill={strokeWidth ? 'none' : palette[color]}
            stroke={strokeWidth ? palette[color] : 'none'}
            strokeWidth={strokeWidth}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radii.lg },
});
