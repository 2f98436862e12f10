import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { Icon, Press, Text } from '../components/ui';
import { useTheme } from '../theme';
import type { TabName } from './params';

export const TAB_ICONS = {
  Shows: 'ticket',
  Pulse: 'pulse',
  Connect: 'qr-code',
  People: 'people',
  Journal: 'book',
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { colours } = useTheme();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: colours.sheet,
          borderColor: colours.divider,
          paddingBottom: Math.max(insets.bottom, 12),
        },
      ]}
    >
      {state.routes.map(({ key, name }, index) => {
        const selected = index === state.index;
        const colour = selected ? 'accent' : 'muted';
        const icon = TAB_ICONS[name as TabName];
        return (
          <Press
            key={key}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={name}
            role="tab"
            label={name}
            aria-selected={selected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon name={selected ? icon : `${icon}-outline`} size={22} colour={colour} />
            {/* Five labels share the width, so they keep their size; a long press enlarges one on iOS. */}
            <Text variant="caption" colour={colour} allowFontScaling={false} style={styles.label}>
              {name}
            </Text>
          </Press>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingTop: 8, borderTopWidth: StyleSheet.hairlineWidth },
  tab: { flex: 1, alignItems: 'center', gap: 4, minHeight: 52 },
  label: { letterSpacing: 0.6 },
});
