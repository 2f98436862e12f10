/** Scans that reached the server too late. Their show and note wait for the next connection. */
import type { MissedScan } from '@music-social/core';
import { useHiddenPeople } from '../../hooks/usePeople';
import { itemsOf } from '../../store/api';
import { connectApi, connectMissedScan, dismissMissedScan } from '../../store/features/connect';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { dotted } from '../../utils/words';
import { Avatar, Button, Card, Column, Inline, Section, Text } from '../ui';

interface Opens {
  onConnected(connectionId: string): void;
}

function MissedScanCard({ scan, onConnected }: Opens & { scan: MissedScan }) {
  const dispatch = useAppDispatch();
  const name = scan.person.displayName;
  const choice = { scanId: scan.id, name };
  const connecting = useAppSelector(connectMissedScan.selectQueued).some(
    ({ payload, refusal }) => payload.scanId === scan.id && !refusal,
  );

  async function connect() {
    const result = await dispatch(connectMissedScan.submit(choice));
    if (result.state === 'sent') onConnected(result.reply.id);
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
        {scan.mutual
          ? 'The code expired, but you scanned each other, so you can still connect.'
          : 'Their code expired before your scan got through. Ask for a fresh one. We keep this for 7 days.'}
      </Text>
      <Inline wrap>
        {scan.mutual && (
          <Button
            title="Connect"
            label={`Connect with ${name}`}
            size="small"
            busy={connecting}
            onPress={connect}
          />
        )}
        <Button
          title="Dismiss"
          label={`Dismiss ${name}`}
          look={scan.mutual ? 'bare' : 'outlined'}
          size="small"
          onPress={() => dispatch(dismissMissedScan.submit(choice))}
        />
      </Inline>
    </Card>
  );
}

export function MissedScans({ onConnected }: Opens) {
  const { data, hasNextPage, isFetchingNextPage, fetchNextPage } = connectApi.useMissedScansInfiniteQuery();
  const dismissed = useAppSelector(dismissMissedScan.selectQueued).map(({ payload }) => payload.scanId);
  const hidden = useHiddenPeople();
  const scans = itemsOf(data).filter(({ id, person }) => !dismissed.includes(id) && !hidden.has(person.id));
  if (!scans.length && !hasNextPage) return null;
  return (
    <Section title="Missed scans">
      {scans.map((scan) => (
        <MissedScanCard key={scan.id} scan={scan} onConnected={onConnected} />
      ))}
      {hasNextPage && (
        <Button title="Show More" look="bare" busy={isFetchingNextPage} onPress={fetchNextPage} />
      )}
    </Section>
  );
}
