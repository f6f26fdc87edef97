import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';
import { textVariants, type TextVariant } from '@/theme/typography';

const SECONDARY_VARIANTS: readonly TextVariant[] = ['caption', 'label', 'mono'];
const HEADING_VARIANTS: readonly TextVariant[] = ['display', 'title', 'heading'];
const MAX_FONT_SCALE = 2;
const MAX_HEADING_FONT_SCALE = 1.4;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export function Text({ variant = 'body', color, align, style, ...textProps }: TextProps) {
  const { colors } = useTheme();
  const defaultColor = SECONDARY_VARIANTS.includes(variant) ? 'textSecondary' : 'textPrimary';
  const isHeading = HEADING_VARIANTS.includes(variant);

  return (
    <NativeText
      role={isHeading ? 'heading' : undefined}
      maxFontSizeMultiplier={isHeading ? MAX_HEADING_FONT_SCALE : MAX_FONT_SCALE}
      style={[styles[variant], { color: colors[color ?? defaultColor], textAlign: align }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create(textVariants);
