import { openOutside } from '../../services/adapters/outsideLinks';
import { accountApi } from '../../store/features/account';
import { Button, Column, Icon, Row, Sheet, Text } from '../ui';

const ADVICE = [
  ['hardware-chip-outline', 'NTAG213, 215 or 216', 'Blank, unlocked and NDEF-formatted'],
  ['watch-outline', 'Any shape', 'A sticker, wristband, ring, card or key fob'],
  ['magnet-outline', 'Keep it off metal', 'For a phone or a flask, get an "on-metal" tag'],
] as const;

export function OrderTagSheet({ visible, onClose }: { visible: boolean; onClose(): void }) {
  const shop = accountApi.useServerInfoQuery().data?.tagShopUrl;
  return (
    <Sheet
      visible={visible}
      title="Order a tag"
      onClose={onClose}
      footer={shop && <Button title="Open Shop" icon="open-outline" onPress={() => openOutside(shop)} />}
    >
      <Text colour="secondary">A blank NFC tag from any shop will do. Here is what to look for.</Text>
      <Column gap="xs">
        {ADVICE.map(([icon, title, detail]) => (
          <Row key={title} title={title} details={[detail]} leading={<Icon name={icon} size={24} />} />
        ))}
      </Column>
    </Sheet>
  );
}
