/** Everything in the outbox, with the reason for each refusal. */
import { RetryMarker } from '../components/RetryMarker';
import { Card, EmptyState, Screen, Text } from '../components/ui';
import { useAppSelector } from '../store/hooks';
import { selectOutbox } from '../store/outbox/slice';
import { describeWrite, typedIn } from '../store/outbox/writes';

export function UnsentScreen({ onBack }: { onBack(): void }) {
  const items = useAppSelector(selectOutbox);
  return (
    <Screen title="Waiting to send" onBack={onBack}>
      {items.length === 0 && (
        <EmptyState icon="checkmark-circle-outline" message="Everything has been sent." />
      )}
      {items.map((item) => {
        const name = describeWrite(item);
        const typed = typedIn(item);
        return (
          <Card key={item.id}>
            <Text variant="label">{name}</Text>
            {typed ? <Text selectable>{typed}</Text> : null}
            <RetryMarker item={{ ...item, delayed: true }} name={name} />
          </Card>
        );
      })}
    </Screen>
  );
}
