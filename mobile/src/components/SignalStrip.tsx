import { StyleSheet, View } from 'react-native';
import { moveToasts } from '../services/toasts';
import { useAppSelector } from '../store/hooks';
import { selectOutbox } from '../store/outbox/slice';
import { space, useTheme } from '../theme';
import { counted, dotted } from '../utils/words';
import { BAR_GROWTH, Icon, Inline, Press, Status, Text, useCovered } from './ui';

/** Says when there is no signal, and leads to whatever has not been sent. */
export function SignalStrip({ onOpenUnsent }: { onOpenUnsent(): void }) {
  const { colours } = useTheme();
  const covered = useCovered();
  const online = useAppSelector((state) => state.device.online);
  const outbox = useAppSelector(selectOutbox);
  const refused = outbox.filter((item) => item.refusal).length;
  const waiting = outbox.filter((item) => item.delayed && !item.refusal).length;
  const message = dotted(
    !online && 'No signal',
    waiting > 0 && `${waiting} waiting to send`,
    refused > 0 && `${counted(refused, 'item')} not sent`,
  );
  const strip = (
    <Inline style={styles.strip}>
      <Icon name={online ? 'alert-circle-outline' : 'cloud-offline-outline'} size={16} colour="danger" />
      <Text variant="smallLabel" maxFontSizeMultiplier={BAR_GROWTH}>
        {message}
      </Text>
      {waiting + refused > 0 && <Icon name="chevron-forward" size={16} />}
    </Inline>
  );
  const tint = { backgroundColor: colours.dangerTint, justifyContent: 'center' } as const;
  const drawn =
    waiting + refused ? (
      <Press label={message} onPress={onOpenUnsent} style={tint}>
        {strip}
      </Press>
    ) : (
      <Inline style={tint}>{strip}</Inline>
    );
  return (
    <Status message={message} allClear="Online, with nothing left to send">
      <View onLayout={({ nativeEvent }) => covered || moveToasts({ strip: nativeEvent.layout.height })}>
        {message ? drawn : null}
      </View>
    </Status>
  );
}

const styles = StyleSheet.create({
  strip: { flexShrink: 1, justifyContent: 'center', paddingHorizontal: space.gutter, paddingVertical: 6 },
});
