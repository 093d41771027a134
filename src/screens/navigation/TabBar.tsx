import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import BookOpen from 'lucide-react-native/icons/book-open';
import MessageSquare from 'lucide-react-native/icons/message-square';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { FONTS, SPACING, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useIsWide } from '../../ui/useIsWide';
import type { TabParams } from './routes';

const TAB_ICONS: Record<keyof TabParams, LucideIcon> = {
  Today: Activity,
  Plan: TrendingDown,
  Coach: MessageSquare,
  Lessons: BookOpen,
  Me: User,
};

/** A bottom bar in a narrow window, and a side rail in a wide one. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const colors = useColors();
  const isWide = useIsWide();
  const layout = isWide
    ? [styles.rail, { paddingTop: insets.top + SPACING.lg, paddingLeft: insets.left }]
    : [styles.bar, { paddingBottom: insets.bottom }];

  return (
    <View
      role="tablist"
      style={[layout, { backgroundColor: colors.card, borderColor: colors.line }]}
    >
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'caffeine' : 'muted';
        return (
          <Touchable
            key={key}
            // iOS has no accessibility trait for a tab.
            role={Platform.OS === 'ios' ? 'button' : 'tab'}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={[styles.tab, isWide ? styles.railTab : styles.barTab]}
          >
            <Icon glyph={TAB_ICONS[name as keyof TabParams]} color={color} />
            <Text
              variant="tab"
              color={color}
              numberOfLines={1}
              style={isSelected && styles.selected}
            >
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
  rail: { gap: SPACING.sm, borderEndWidth: StyleSheet.hairlineWidth },
  tab: { alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
  barTab: { flex: 1 },
  railTab: { width: 92, flexShrink: 1, flexBasis: 68 },
  selected: { fontFamily: FONTS.strong },
});
