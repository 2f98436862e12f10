import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { announce } from '../../services/adapters/screenReader';
import { onToast, onToastsMoved, type Toast, type ToastPlace } from '../../services/toasts';
import { radius, space, useTheme } from '../../theme';
import { Entrance } from './Entrance';
import { Text } from './Text';

const MAX_SHOWN = 4;
const UNDER_THE_HEADER = 72;
const readingTime = (message: string) => 2500 + message.length * 40;

function Passing({
  toast: { message, tone },
  high,
  onRead,
}: {
  toast: Toast;
  high: boolean;
  onRead(): void;
}) {
  const { colours } = useTheme();
  const leave = useEffectEvent(onRead);
  useEffect(() => {
    const timer = setTimeout(() => leave(), readingTime(message));
    return () => clearTimeout(timer);
  }, [message]);
  return (
    <Entrance
      style={[
        styles.toast,
        high && styles.overHeader,
        { backgroundColor: colours.card, borderColor: colours[tone] },
      ]}
    >
      <Text variant="smallLabel">{message}</Text>
    </Entrance>
  );
}

export function Toasts() {
  const { top } = useSafeAreaInsets();
  const [shown, setShown] = useState<Toast[]>([]);
  const [{ high, strip }, setPlace] = useState<ToastPlace>({ high: false, strip: 0 });
  useEffect(() => onToastsMoved((change) => setPlace((place) => ({ ...place, ...change }))), []);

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

  return (
    <View role="status" style={[styles.host, { top: top + strip + (high ? space.xs : UNDER_THE_HEADER) }]}>
      {(high ? shown.slice(0, 1) : shown).map((toast) => (
        <Passing
          key={toast.id}
          toast={toast}
          high={high}
          onRead={() => setShown((all) => all.filter((other) => other !== toast))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: space.md, right: space.md, gap: space.xs, pointerEvents: 'none' },
  // Covers the title whole, where a shorter one would cut through it.
  overHeader: { minHeight: UNDER_THE_HEADER - 2 * space.xs, justifyContent: 'center' },
  toast: {
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: radius.md,
    borderLeftWidth: 3,
    boxShadow: '0 4px 16px #00000055',
  },
});
