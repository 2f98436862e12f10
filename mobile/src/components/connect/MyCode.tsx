import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { brighten } from '../../services/adapters/brightness';
import { keepAwake } from '../../services/adapters/keepAwake';
import { keepToastsHigh } from '../../services/toasts';
import { useMe } from '../../store/hooks';
import { radius, space } from '../../theme';
import { Card, Column, Text } from '../ui';

const [SMALLEST, LARGEST] = [150, 280];
/** The height of the card's padding and words. */
const FRAME = 96;
// Our shortest link is 33 modules wide, so this is over four of them at every length.
const QUIET_ZONE = 4.5 / 33;

interface MyCodeProps {
  link: string;
  showing: boolean;
  /** The height left in view. Short of it, the code loses its card, and then shrinks. */
  room: number;
}

/** Black on white in both themes, since some scanners cannot read anything else. */
export function MyCode({ link, showing, room }: MyCodeProps) {
  const me = useMe();
  const { width } = useWindowDimensions();
  const widest = Math.min(LARGEST, width - 2 * (space.gutter + space.md));
  const size = Math.min(widest, Math.max(SMALLEST, Math.floor(room)));
  useEffect(() => (showing ? brighten() : undefined), [showing]);
  useEffect(() => (showing ? keepAwake() : undefined), [showing]);
  // A toast in its usual place would cover the code's corners while someone scans it.
  useEffect(() => (showing ? keepToastsHigh() : undefined), [showing]);
  const code = (
    <View accessible role="img" aria-label="Your QR code" style={styles.code}>
      <QRCode value={link} size={size} quietZone={size * QUIET_ZONE} />
    </View>
  );
  if (room < size + FRAME) return code;
  return (
    <Card featured style={styles.card}>
      {code}
      <Column gap="xs">
        <Text variant="subheading" centred>
          {me.displayName}
        </Text>
        <Text variant="small" colour="secondary" centred>
          Changes every minute. Works with no signal.
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md, paddingTop: space.gutter },
  code: { alignSelf: 'center', borderRadius: radius.md, overflow: 'hidden' },
});
