/** Scans that have not reached the server, each with the time that its code has left. */
import { MINUTE, readToken, SECOND } from '@music-social/core';
import { useNow } from '../../hooks/useNow';
import { type QueuedScan, scanWrite } from '../../store/features/connect';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { type Queued, writeDiscarded } from '../../store/outbox/slice';
import { Badge, Button, Card, Column, Icon, Inline, Text } from '../ui';

function Countdown({ until }: { until: Date }) {
  const left = until.getTime() - useNow(SECOND);
  if (left <= 0) return <Badge title="Code expired" colour="danger" />;
  const seconds = String(Math.floor((left % MINUTE) / SECOND)).padStart(2, '0');
  return (
    <Badge title={`${Math.floor(left / MINUTE)}:${seconds} left`} colour="warning" icon="time-outline" />
  );
}

function WaitingScan({ scan: { id, payload, refusal } }: { scan: Queued<QueuedScan> }) {
  const dispatch = useAppDispatch();
  const expiresAt = readToken(payload.input.token ?? '')?.expiresAt;
  return (
    <Column gap="xs">
      <Inline wrap style={{ justifyContent: 'space-between' }}>
        <Text variant="label">Connect with {payload.name}</Text>
        {refusal ? (
          <Button
            title="Delete"
            label={`Delete the scan of ${payload.name}`}
            look="bareDestructive"
            size="small"
            onPress={() => dispatch(writeDiscarded(id))}
          />
        ) : (
          expiresAt && <Countdown until={expiresAt} />
        )}
      </Inline>
      {refusal && (
        <Text variant="small" colour="danger">
          {refusal.message}
        </Text>
      )}
      {refusal && payload.input.note ? <Text selectable>{payload.input.note}</Text> : null}
    </Column>
  );
}

export function ScanQueue() {
  const scans = useAppSelector(scanWrite.selectQueued);
  if (!scans.length) return null;
  const waiting = scans.filter(({ refusal }) => !refusal);
  return (
    <Card>
      <Inline>
        <Icon name="cloud-upload-outline" size={16} colour="warning" />
        <Text variant="caption" colour="warning" role="heading">
          {waiting.length ? 'Queued until you have signal' : 'Not sent'}
        </Text>
      </Inline>
      {scans.map((scan) => (
        <WaitingScan key={scan.id} scan={scan} />
      ))}
      {waiting.some(({ payload }) => payload.input.token) && (
        <Text variant="small" colour="secondary">
          Have them scan you too. Then you can still connect if time runs out.
        </Text>
      )}
    </Card>
  );
}
