import type { LucideIcon } from 'lucide-react-native';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { formatNumber } from '@/lib/text';
import { createStyles } from '@/theme/createStyles';
import { MIN_TARGET_SIZE, radii, spacing } from '@/theme/metrics';

import { Icon } from './Icon';
import { SelectionIndicator } from './SelectionIndicator';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useCompactWindow } from './useCompactWindow';

// With more digits in all, counts do not fit beside their labels and move below them.
const MAX_INLINE_DIGIT_COUNT = 7;

export interface SegmentOption<Value extends string> {
  value: Value;
  label: string;
  count?: number;
  icon?: LucideIcon;
}

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  role?: 'tab' | 'radio';
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  role = 'tab',
  style,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const { isNarrow } = useCompactWindow();
  const isTabList = role === 'tab';
  const digitCount = options.map(({ count }) => count ?? '').join('').length;
  const isStacked =
    options.every(({ count }) => count !== undefined) &&
    digitCount > (isNarrow ? 0 : MAX_INLINE_DIGIT_COUNT);

  return (
    <View
      role={isTabList ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.track, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onAccent' : 'textSecondary';
        return (
          <Touchable
            key={option.value}
            role={role}
            aria-selected={isTabList ? isSelected : undefined}
            aria-checked={isTabList ? undefined : isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isStacked && styles.stackedSegment]}
          >
            <SelectionIndicator isSelected={isSelected} style={styles.indicator} />
            {option.icon && <Icon icon={option.icon} size={15} color={color} />}
            <Text
              variant="control"
              color={color}
              style={(isNarrow || isStacked) && styles.compactLabel}
            >
              {option.label}
            </Text>
            {option.count !== undefined && (
              <Text variant="mono" color={color} style={styles.count}>
                {formatNumber(option.count)}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: 3,
    borderWidth: 1,
    borderRadius: radii.md,
    borderColor: colors.outline,
    backgroundColor: colors.field,
  },
  segment: {
    flexGrow: 1,
    minHeight: MIN_TARGET_SIZE,
    marginVertical: -1,
    paddingHorizontal: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
  },
  stackedSegment: { flexDirection: 'column', gap: 0 },
  indicator: {
    top: spacing.xs,
    bottom: spacing.xs,
    borderRadius: 9,
    backgroundColor: colors.accent,
  },
  compactLabel: { fontSize: 12, lineHeight: 15 },
  count: { fontSize: 11, lineHeight: 14 },
}));
