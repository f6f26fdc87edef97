import { useTheme } from '@/theme/ThemeProvider';

import { VerticalFade } from './VerticalFade';

// Low enough that text keeps its contrast over every palette's backdrop.
const TOP_OPACITY = { dark: 0.42, light: 0.22 };
const HEIGHT = 380;

export function GradientBackdrop({ color }: { color: string }) {
  const { scheme } = useTheme();

  return (
    <VerticalFade
      color={color}
      topOpacity={TOP_OPACITY[scheme]}
      bottomOpacity={0}
      style={{ top: 0, height: HEIGHT }}
    />
  );
}
