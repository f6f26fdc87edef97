import { View, type StyleProp, type ViewStyle } from 'react-native';

import { getCoverArt, type CoverArt } from '@/theme/coverArt';
import { createStyles } from '@/theme/createStyles';
import { radii } from '@/theme/metrics';

import { GeneratedCover } from './GeneratedCover';
import { OverlayImage } from './OverlayImage';

const MAX_SMALL_WIDTH = 64;

export interface CoverSource {
  /** The Work's id, so that all editions share one design. */
  seed: string;
  title: string;
  author?: string | null;
  imageUrl?: string | null;
  /** Replaces the design that `seed` selects; for illustrations. */
  art?: CoverArt;
}

interface CoverProps extends CoverSource {
  width: number;
  style?: StyleProp<ViewStyle>;
}

/** Hidden from screen readers: the title always appears in text or in a label beside it. */
export function Cover({ seed, title, author, imageUrl, art, width, style }: CoverProps) {
  const styles = useStyles();
  const frameStyle = {
    width,
    height: width * 1.5,
    borderRadius: width <= MAX_SMALL_WIDTH ? 5 : radii.sm,
  };

  return (
    <View aria-hidden style={[styles.frame, frameStyle, style]}>
      <GeneratedCover {...(art ?? getCoverArt(seed))} title={title} author={author} width={width} />
      {imageUrl ? <OverlayImage url={imageUrl} /> : null}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: { overflow: 'hidden', boxShadow: `0 2px 8px ${colors.shadow}` },
}));
