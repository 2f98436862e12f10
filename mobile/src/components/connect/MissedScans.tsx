/** Scans that reached the server too late. Their show and note wait for the next connection. */
import { canFinish, type MissedScan } from '@music-social/core';
import { StyleSheet } from 'react-native';
import { type MissedPerson, useMissedScans } from '../../hooks/useMissedScans';
import { connectApi, connectMissedScan, dismissMissedScan } from '../../store/features/connect';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { space } from '../../theme';
import { dotted, isolated } from '../../utils/words';
import { Avatar, Button, Card, Column, Inline, Section, Text } from '../ui';

interface Opens {
  onConnected(connectionId: string): void;
}

function explain({ connected, mutual }: MissedScan) {
  if (connected)
    return "The code expired, but you're already connected. Add this meeting to keep its show and note.";
  return mutual
    ? 'The code expired, but you scanned each other, so you can still connect.'
    : 'Their code expired before your scan got through. Ask for a fresh one, or wait for their scan of you to arrive. We keep this for 7 days.';
}

function FinishButton({
  scan,
  title,
  label,
  onConnected,
}: Opens & { scan: MissedScan; title: string; label: string }) {
  const dispatch = useAppDispatch();
  const connecting = useAppSelector(connectMissedScan.selectQueued).some(
    ({ payload, refusal }) => payload.scanId === scan.id && !refusal,
  );

  async function connect() {
    const result = await dispatch(
      connectMissedScan.submit({ scanId: scan.id, name: scan.person.displayName }),
    );
    if (result.state === 'sent') onConnected(result.reply.id);
  }

  return <Button title={title} label={label} size="small" busy={connecting} onPress={connect} />;
}

function MissedScanCard({ scan, onConnected }: Opens & { scan: MissedPerson }) {
  const dispatch = useAppDispatch();
  const name = scan.person.displayName;
  const verb = scan.connected ? 'Add Meeting' : 'Connect';

  function dismiss() {
    for (const scanId of scan.scanIds) void dispatch(dismissMissedScan.submit({ scanId, name }));
  }

  return (
    <Card>
      <Inline>
        <Avatar person={scan.person} />
        <Column gap="xs" grow>
          <Text variant="label">{name}</Text>
          {scan.show && (
            <Text variant="small" colour="secondary">
              {dotted(scan.show.artist, scan.show.venueName)}
            </Text>
          )}
        </Column>
      </Inline>
      {scan.note ? <Text>“{scan.note}”</Text> : null}
      <Text variant="small" colour="secondary">
        {explain(scan)}
      </Text>
      <Inline wrap>
        {canFinish(scan) && (
          <FinishButton scan={scan} title={verb} label={`${verb} with ${name}`} onConnected={onConnected} />
        )}
        <Button
          title="Dismiss"
          label={`Dismiss ${name}`}
          look={canFinish(scan) ? 'bare' : 'outlined'}
          size="small"
          onPress={dismiss}
        />
      </Inline>
    </Card>
  );
}

/** One row above your code for a scan that needs only a tap, since the list is out of view below. */
export function ScanToFinish({ scan, onConnected }: Opens & { scan: MissedScan }) {
  const name = isolated(scan.person.displayName);
  return (
    <Card tone="accentTint" style={styles.row}>
      <Inline>
        <Column grow>
          <Text variant="smallLabel" role="alert">
            {scan.connected ? `Your scan of ${name} came late` : `You and ${name} scanned each other`}
          </Text>
        </Column>
        <FinishButton
          scan={scan}
          title="Finish"
          label={`Finish the scan of ${name}`}
          onConnected={onConnected}
        />
      </Inline>
    </Card>
  );
}

export function MissedScans({ onConnected }: Opens) {
  const { hasNextPage, isFetchingNextPage, fetchNextPage } = connectApi.useMissedScansInfiniteQuery();
  const scans = useMissedScans();
  if (!scans.length && !hasNextPage) return null;
  return (
    <Section title="Missed scans">
      {scans.map((scan) => (
        <MissedScanCard key={scan.person.id} scan={scan} onConnected={onConnected} />
      ))}
      {hasNextPage && (
        <Button title="Show More" look="bare" busy={isFetchingNextPage} onPress={fetchNextPage} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { padding: space.xs, paddingLeft: space.sm },
});
