import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import House from 'lucide-react-native/icons/house';
import LibraryBig from 'lucide-react-native/icons/library-big';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Search from 'lucide-react-native/icons/search';
import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';

import { useBottomBarOffset } from '@/components/useBottomPadding';
import { VerticalFade } from '@/components/VerticalFade';
import { useCompactWindow } from '@/components/useCompactWindow';
import { createStyles } from '@/theme/createStyles';
import { radii, spacing, TAB_BAR_HEIGHT } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';

import { TabBarItem } from './TabBarItem';

const CAPSULE_TABS = [
  { name: 'Home', icon: House },
  { name: 'Library', icon: LibraryBig },
  { name: 'Chats', icon: MessageCircle },
  { name: 'Communities', icon: Users },
];

export function TabBar({ state, descriptors, navigation }: BottomTabBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const bottom = useBottomBarOffset();
  const { isNarrow } = useCompactWindow();

  const renderTab = (name: string, icon: LucideIcon, isLabelHidden = false) => {
    const route = state.routes.find((candidate) => candidate.name === name);
    if (!route) {
      return null;
    }
    const isSelected = route === state.routes[state.index];

    const selectTab = () => {
      const event = navigation.emit({
        type: 'tabPress',
        target: route.key,
        canPreventDefault: true,
      });
      if (!isSelected && !event.defaultPrevented) {
        navigation.navigate(route.name, route.params);
      }
    };

    return (
      <TabBarItem
        key={route.key}
        label={name}
        icon={icon}
        isSelected={isSelected}
        isLabelHidden={isLabelHidden}
        badge={descriptors[route.key]?.options.tabBarBadge}
        onPress={selectTab}
      />
    );
  };

  return (
    <>
      <VerticalFade
        color={colors.page}
        topOpacity={0}
        bottomOpacity={1}
        style={[styles.fade, { height: bottom + TAB_BAR_HEIGHT + spacing.lg }]}
      />
      <View
        role="tablist"
        aria-label="Main"
        style={[styles.bar, isNarrow && styles.compactBar, { bottom }]}
      >
        <View style={[styles.surface, styles.capsule]}>
          {CAPSULE_TABS.map(({ name, icon }) => renderTab(name, icon))}
        </View>
        <View style={[styles.surface, styles.searchButton]}>
          {renderTab('Search', Search, true)}
        </View>
      </View>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  fade: { bottom: 0 },
  bar: { position: 'absolute', left: spacing.lg, right: spacing.lg, flexDirection: 'row', gap: 10 },
  compactBar: { left: 6, right: 6, gap: 6 },
  surface: {
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
    padding: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.pill,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  capsule: { flex: 1 },
  searchButton: { width: TAB_BAR_HEIGHT },
}));
