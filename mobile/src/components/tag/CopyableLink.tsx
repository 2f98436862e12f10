import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { Button, Card, Text } from '../ui';

export function CopyableLink({ url }: { url: string }) {
  const [copied, setCopied] = useState<string>();
  return (
    <Card>
      <Text variant="small" selectable>
        {url}
      </Text>
      <Button
        title={copied === url ? 'Copied' : 'Copy Link'}
        look="outlined"
        size="small"
        icon={copied === url ? 'checkmark' : 'copy-outline'}
        onPress={() => setStringAsync(url).then((saved) => saved && setCopied(url))}
      />
    </Card>
  );
}
