/** Scans that have not reached the server, each with the time that its code has left. */
import { MINUTE, readToken, SECOND } from '@music-social/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { type QueuedScan, scanWrite } from '../../store/features/connect';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { type Queued, writeDiscarded } from '../../store/outbox/slice';
import { space } from '../../theme';
import { counted } from '../../utils/words';
import { Badge, Button, Card, Column, Icon, Inline, Text } from '../ui';

function Countdown({ until }: { until: Date }) {
  const left = until.getTime() - useNow(SECOND);
  if (left <= 0) return <Badge title="Code expired" colour="danger" />;
  const seconds = String(Math.floor((left % MINUTE) / SECOND)).padStart(2, '0');
  return (
    <Badge title={`${Math.floor(left / MINUTE)}:${seconds} left`} colour="warning" icon="time-outline" />
  );
}

function WaitingScan({
  scan: { id, payload, refusal },
  brief,
}: {
  scan: Queued<QueuedScan>;
  brief: boolean;
}) {
  const dispatch = useAppDispatch();
  const expiresAt = readToken(payload.input.token ?? '')?.expiresAt;
  return (
    <Column gap="xs">
      <Inline wrap>
        <Text variant={brief ? 'smallLabel' : 'label'} style={styles.words}>
          Connect with {payload.name}
        </Text>
        {refusal ? (
          <Button
            title="Delete"
            label={`Delete the scan of ${payload.name}`}
            look="bareDestructive"
            size="small"
            onPress={() => dispatch(writeDiscarded(id))}
          />
        ) : (
          expiresAt && (
            <View>
              <Countdown until={expiresAt} />
            </View>
          )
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

/** Only the latest scan until asked, and with `brief` no heading, so that your code stays in view below. */
export function ScanQueue({ brief }: { brief: boolean }) {
  const scans = useAppSelector(scanWrite.selectQueued);
  const [unfoldedAt, setUnfoldedAt] = useState<string>();
  const [latest, ...earlier] = [...scans].reverse();
  if (!latest) return null;
  // The next scan folds the list again.
  const unfolded = unfoldedAt === latest.id;
  const waiting = scans.filter(({ refusal }) => !refusal);
  return (
    <Card style={brief ? styles.brief : styles.card}>
      {!brief && (
        <Inline>
          <Icon name="cloud-upload-outline" size={16} colour="warning" />
          <Text variant="caption" colour="warning" role="heading">
            {waiting.length ? 'Queued until you have signal' : 'Not sent'}
          </Text>
        </Inline>
      )}
      <Inline gap="xs">
        <Column grow>
          <WaitingScan scan={latest} brief={brief} />
        </Column>
        {earlier.length > 0 && (
          <Button
            title={unfolded ? 'Hide' : `+${earlier.length}`}
            label={`${unfolded ? 'Hide' : 'Show'} ${counted(earlier.length, 'earlier scan')}`}
            look="bare"
            size="small"
            style={styles.toggle}
            onPress={() => setUnfoldedAt(unfolded ? undefined : latest.id)}
          />
        )}
      </Inline>
      {unfolded && earlier.map((scan) => <WaitingScan key={scan.id} scan={scan} brief={brief} />)}
    </Card>
  );
}

/** Goes under your code while a scan that can expire is waiting. */
export function ScanBackAdvice() {
  const scans = useAppSelector(scanWrite.selectQueued);
  if (!scans.some(({ payload, refusal }) => payload.input.token && !refusal)) return null;
  return (
    <Text variant="small" colour="secondary" centred>
      Have them scan you too. Then you can still connect if time runs out.
    </Text>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14 },
  brief: { paddingVertical: 6, paddingHorizontal: space.sm },
  toggle: { minWidth: 44, paddingHorizontal: 0, marginRight: -8 },
  words: { flexGrow: 1, flexBasis: 96, minWidth: 0 },
});
