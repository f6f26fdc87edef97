import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, View, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { createStyles } from '@/theme/createStyles';
import { DISABLED_OPACITY, MIN_TARGET_SIZE, radii, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useCompactWindow } from './useCompactWindow';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'ghost';

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onAccent',
  secondary: 'textPrimary',
  danger: 'onStatus',
  ghost: 'accentText',
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'small' | 'medium' | 'large';
  icon?: LucideIcon;
  isBusy?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { isNarrow } = useCompactWindow();
  const labelColor = LABEL_COLORS[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.target, isDisabled && styles.disabled, style]}
    >
      <View style={[styles.surface, styles[variant], styles[size], isNarrow && styles.narrow]}>
        {isBusy && <ActivityIndicator aria-hidden size="small" color={colors[labelColor]} />}
        {icon && !isBusy && <Icon icon={icon} size={18} color={labelColor} />}
        <Text
          variant="rowTitle"
          color={labelColor}
          align="center"
          style={[styles.label, styles[`${size}Label`], isNarrow && styles.smallLabel]}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  target: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  disabled: { opacity: DISABLED_OPACITY },
  surface: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.outline },
  danger: { backgroundColor: colors.danger },
  ghost: {},
  small: { minHeight: 40, borderRadius: radii.md, paddingHorizontal: 14 },
  medium: { minHeight: 48, borderRadius: radii.field, paddingHorizontal: spacing.lg },
  large: { minHeight: 52, borderRadius: radii.lg, paddingHorizontal: spacing.md },
  narrow: { gap: 6, paddingHorizontal: 9 },
  label: { flexShrink: 1 },
  smallLabel: { fontSize: 14 },
  mediumLabel: {},
  largeLabel: { fontSize: 16 },
}));
