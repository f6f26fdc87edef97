import { useTheme } from '@/theme/ThemeProvider';

import { VerticalFade } from './VerticalFade';

// Low enough that text keeps its contrast over every palette's backdrop.
const TOP_OPACITY = { dark: 0.42, light: 0.22 };

interface GradientBackdropProps {
  color?: string;
  height?: number;
}

export function GradientBackdrop({ color, height = 380 }: GradientBackdropProps) {
  const { scheme, colors } = useTheme();

  return (
    <VerticalFade
      color={color ?? colors.accentBackdrop}
      topOpacity={TOP_OPACITY[scheme]}
      bottomOpacity={0}
      style={{ top: 0, height }}
    />
  );
}
