import User from 'lucide-react-native/icons/user';
import { View } from 'react-native';

import { selectByHash } from '@/lib/hash';
import { getInitials } from '@/lib/text';
import { AVATAR_COLORS } from '@/theme/colors';
import { createStyles } from '@/theme/createStyles';
import { radii } from '@/theme/metrics';

import { Icon } from './Icon';
import { OverlayImage } from './OverlayImage';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  seed?: string;
  imageUrl?: string | null;
  size?: number;
  isLive?: boolean;
}

export function Avatar({ name, seed = name, imageUrl, size = 40, isLive = false }: AvatarProps) {
  const styles = useStyles();
  const initials = getInitials(name);
  const backgroundColor = selectByHash(AVATAR_COLORS, seed);
  const initialsStyle = { fontSize: size * 0.36, lineHeight: size * 0.5 };

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <View style={[styles.circle, { backgroundColor }]}>
        {initials ? (
          <Text variant="rowTitle" color="white" allowFontScaling={false} style={initialsStyle}>
            {initials}
          </Text>
        ) : (
          <Icon icon={User} size={size / 2} color="white" />
        )}
        {imageUrl ? <OverlayImage url={imageUrl} /> : null}
      </View>
      {isLive && <View style={styles.liveDot} />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  circle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
  },
  liveDot: {
    position: 'absolute',
    right: -1,
    bottom: -1,
    width: 14,
    height: 14,
    borderWidth: 3,
    borderRadius: radii.pill,
    borderColor: colors.card,
    backgroundColor: colors.success,
  },
}));
