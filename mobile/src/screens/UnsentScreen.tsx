/** Everything in the outbox, with the reason for each refusal. */
import { Button, Card, EmptyState, Inline, Screen, Text } from '../components/ui';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectOutbox, writeDiscarded, writeRetried } from '../store/outbox/slice';
import { describeWrite } from '../store/outbox/writes';

export function UnsentScreen({ onBack }: { onBack(): void }) {
  const dispatch = useAppDispatch();
  const items = useAppSelector(selectOutbox);
  return (
    <Screen title="Waiting to send" onBack={onBack}>
      {items.length === 0 && (
        <EmptyState icon="checkmark-circle-outline" message="Everything has been sent." />
      )}
      {items.map((item) => {
        const name = describeWrite(item);
        return (
          <Card key={item.id}>
            <Text variant="label">{name}</Text>
            <Text variant="small" colour={item.refusal ? 'danger' : 'secondary'}>
              {item.refusal?.message ?? 'It will go as soon as you have signal.'}
            </Text>
            <Inline wrap>
              <Button
                title="Retry"
                label={`Retry ${name}`}
                look="outlined"
                size="small"
                onPress={() => dispatch(writeRetried(item.id))}
              />
              <Button
                title="Delete"
                label={`Delete ${name}`}
                look="bareDestructive"
                size="small"
                onPress={() => dispatch(writeDiscarded(item.id))}
              />
            </Inline>
          </Card>
        );
      })}
    </Screen>
  );
}
