import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { announce } from '../../services/adapters/screenReader';
import { onToast, type Toast } from '../../services/toasts';
import { radius, space, useTheme } from '../../theme';
import { Entrance } from './Entrance';
import { Text } from './Text';

const MAX_SHOWN = 4;
const readingTime = (message: string) => 2500 + message.length * 40;

export function Toasts() {
  const { colours } = useTheme();
  const { top } = useSafeAreaInsets();
  const [shown, setShown] = useState<Toast[]>([]);

  useEffect(
    () =>
      onToast((toast) => {
        announce(toast.message);
        setShown((earlier) =>
          [...earlier.filter(({ message }) => message !== toast.message), toast].slice(-MAX_SHOWN),
        );
      }),
    [],
  );

  const oldest = shown[0];
  useEffect(() => {
    if (!oldest) return;
    const timer = setTimeout(
      () => setShown((all) => all.filter((toast) => toast !== oldest)),
      readingTime(oldest.message),
    );
    return () => clearTimeout(timer);
  }, [oldest]);

  return (
    <View role="status" style={[styles.host, { top: top + space.sm }]}>
      {shown.map(({ id, message, tone }) => (
        <Entrance
          key={id}
          style={[styles.toast, { backgroundColor: colours.card, borderColor: colours[tone] }]}
        >
          <Text variant="smallLabel">{message}</Text>
        </Entrance>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: space.md, right: space.md, gap: space.xs, pointerEvents: 'none' },
  toast: {
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: radius.md,
    borderLeftWidth: 3,
    boxShadow: '0 4px 16px #00000055',
  },
});
