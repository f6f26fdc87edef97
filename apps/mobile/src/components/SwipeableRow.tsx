import type { ReactNode } from 'react';
import { useState } from 'react';
import { View } from 'react-native';
// React Native's own Pressable also fires at the end of a swipe.
import { Pressable } from 'react-native-gesture-handler';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { createStyles } from '@/theme/createStyles';
import { PRESSED_OPACITY, spacing } from '@/theme/metrics';

import type { SheetAction } from './ActionSheet';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SwipeableRowProps {
  actions: readonly SheetAction[];
  label: string;
  onPress: () => void;
  onLongPress?: () => void;
  /** A control beside the pressable area, such as the menu that repeats the actions. */
  trailing?: ReactNode;
  children: ReactNode;
}

export function SwipeableRow({
  actions,
  label,
  onPress,
  onLongPress,
  trailing,
  children,
}: SwipeableRowProps) {
  const styles = useStyles();
  const [areActionsShown, setAreActionsShown] = useState(false);

  const renderActions = (swipeable: SwipeableMethods) => (
    <View aria-hidden={!areActionsShown} style={styles.actions}>
      {actions.map((action) => {
        const color = action.isDestructive ? 'onStatus' : 'textPrimary';
        return (
          <Touchable
            key={action.label}
            disabled={!areActionsShown}
            onPress={() => {
              swipeable.close();
              action.onPress();
            }}
            style={[styles.action, action.isDestructive && styles.destructiveAction]}
          >
            {action.icon && <Icon icon={action.icon} size={18} color={color} />}
            <Text variant="control" color={color} maxFontSizeMultiplier={1.3}>
              {action.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );

  return (
    <ReanimatedSwipeable
      overshootRight={false}
      renderRightActions={(_progress, _translation, swipeable) => renderActions(swipeable)}
      onSwipeableWillOpen={() => setAreActionsShown(true)}
      onSwipeableWillClose={() => setAreActionsShown(false)}
    >
      <View style={[styles.row, Boolean(trailing) && styles.rowWithTrailing]}>
        <Pressable
          accessibilityRole="button"
          accessibilityLabel={label}
          onPress={() => onPress()}
          onLongPress={onLongPress}
          style={({ pressed }) => [styles.content, pressed && styles.pressed]}
        >
          {children}
        </Pressable>
        {trailing}
      </View>
    </ReanimatedSwipeable>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.page,
  },
  rowWithTrailing: { paddingRight: spacing.sm },
  content: { flex: 1 },
  pressed: { opacity: PRESSED_OPACITY },
  actions: { flexDirection: 'row' },
  action: {
    width: 80,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    backgroundColor: colors.raised,
  },
  destructiveAction: { backgroundColor: colors.danger },
}));
