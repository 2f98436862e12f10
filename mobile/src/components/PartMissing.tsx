import { StyleSheet } from 'react-native';
import { Button, Card, Text } from './ui';

/** A load that failed in one part of a screen whose other parts still work. */
export function PartMissing({ message, onRetry }: { message: string; onRetry(): unknown }) {
  return (
    <Card style={styles.card}>
      <Text variant="small" colour="secondary" role="alert" style={styles.words}>
        {message}
      </Text>
      <Button title="Try Again" look="bare" size="small" onPress={onRetry} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', padding: 6, paddingLeft: 14 },
  words: { flexGrow: 1, flexBasis: 160 },
});
