import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { brighten } from '../../services/adapters/brightness';
import { keepAwake } from '../../services/adapters/keepAwake';
import { useMe } from '../../store/hooks';
import { radius, space } from '../../theme';
import { Card, Column, Text } from '../ui';

const LARGEST = 280;
// Our shortest link is 33 modules wide, so this is over four of them at every length.
const QUIET_ZONE = 4.5 / 33;

/** Black on white in both themes, since some scanners cannot read anything else. */
export function MyCode({ link, showing }: { link: string; showing: boolean }) {
  const me = useMe();
  const { width } = useWindowDimensions();
  const size = Math.min(LARGEST, width - 2 * (space.gutter + space.md));
  useEffect(() => (showing ? brighten() : undefined), [showing]);
  useEffect(() => (showing ? keepAwake() : undefined), [showing]);
  return (
    <Card featured style={styles.card}>
      <View accessible role="img" aria-label="Your QR code" style={styles.code}>
        <QRCode value={link} size={size} quietZone={size * QUIET_ZONE} />
      </View>
      <Column gap="xs" style={styles.caption}>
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
  card: { alignItems: 'center', padding: space.md },
  caption: { alignSelf: 'stretch' },
  code: { borderRadius: radius.md, overflow: 'hidden' },
});
