import { useAppDispatch } from '../store/hooks';
import { type Queued, writeDiscarded, writeRetried } from '../store/outbox/slice';
import { Button, Icon, Inline, Text } from './ui';

/** Says that a queued write has not got through, and offers Retry and Delete. */
export function RetryMarker({ item, name }: { item: Queued; name: string }) {
  const dispatch = useAppDispatch();
  if (!item.delayed && !item.refusal) return null;
  const colour = item.refusal ? 'danger' : 'warning';
  return (
    <Inline wrap gap="xs">
      <Inline gap="xs" style={{ maxWidth: '100%' }}>
        <Icon name="alert-circle" size={16} colour={colour} />
        <Text variant="smallLabel" colour={colour}>
          {item.refusal ? `Not sent. ${item.refusal.message}` : 'Not sent yet'}
        </Text>
      </Inline>
      <Inline wrap gap="xs" style={{ maxWidth: '100%' }}>
        <Button
          title="Retry"
          label={`Retry ${name}`}
          look="bare"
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
    </Inline>
  );
}
