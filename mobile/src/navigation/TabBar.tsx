import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { Icon, Press, Text } from '../components/ui';
import { useBrowserBack } from '../hooks/useBackButton';
import { useUnreadInAll } from '../hooks/useUnread';
import { useTheme } from '../theme';
import { counted } from '../utils/words';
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
  const unread = useUnreadInAll();
  useBrowserBack(state.index > 0, () => navigation.navigate('Shows'));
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
        const news = name === 'People' && unread > 0;
        return (
          <Press
            key={key}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={name}
            role="tab"
            label={news ? `${name}, ${counted(unread, 'unread message')}` : name}
            aria-selected={selected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View>
              <Icon name={selected ? icon : `${icon}-outline`} size={22} colour={colour} />
              {news && (
                <View style={[styles.dot, { backgroundColor: colours.accent, borderColor: colours.sheet }]} />
              )}
            </View>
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
  dot: { position: 'absolute', top: -2, right: -7, width: 12, height: 12, borderRadius: 6, borderWidth: 2 },
  label: { letterSpacing: 0.6 },
});
