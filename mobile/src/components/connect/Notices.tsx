/** Tells you who has just scanned you. It is no sheet, so your code stays in view for the rest of a group. */
import { type Connection, HOUR } from '@music-social/core';
import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useNotices } from '../../hooks/useNotices';
import { toast } from '../../services/toasts';
import { seeNotice } from '../../store/features/notices';
import { useAppDispatch, useMe } from '../../store/hooks';
import { space, useTheme } from '../../theme';
import { counted, dotted } from '../../utils/words';
import { PartingSheet } from '../people/PartingSheet';
import { AvatarStack, Button, Card, Column, Entrance, Icon, IconButton, Inline, Press, Text } from '../ui';
import { Meeting } from './Meeting';

const NAMED_ARTISTS = 3;
const ONE_NIGHT = 12 * HOUR;

function sharedTaste(artists: string[]): string | undefined {
  if (!artists.length) return undefined;
  const names = artists.slice(0, NAMED_ARTISTS);
  const last = artists.length > names.length ? `${artists.length - names.length} more` : names.pop();
  return `You share ${names.length ? `${names.join(', ')} and ` : ''}${last}`;
}

/** Two people who scan each other make two meetings, but have met only once. */
function headlineOf({ person: { displayName }, meetings }: Connection): string {
  const times = meetings.map(({ metAt }) => Date.parse(metAt));
  const metBefore = Math.max(...times) - Math.min(...times) > ONE_NIGHT;
  return metBefore ? `You met ${displayName} again` : `${displayName} connected with you`;
}

interface NoticeProps {
  connection: Connection;
  others: number;
  onOpen(id: string): void;
  onPart(action: 'remove' | 'block'): void;
}

function Notice({ connection, others, onOpen, onPart }: NoticeProps) {
  const dispatch = useAppDispatch();
  const me = useMe();
  const { id, person, sharedArtists, shows, meetings } = connection;
  const name = person.displayName;
  const headline = headlineOf(connection);
  const show = shows.find((known) => known.id === meetings[0]?.showId);
  const taste = sharedTaste(sharedArtists);
  const context = dotted(show && `At ${show.artist}`, others > 0 && `${others} more after this`);
  const see = () => void dispatch(seeNotice.submit({ connectionId: id, name }));
  useEffect(() => AccessibilityInfo.announceForAccessibility(headline), [headline]);
  return (
    <Entrance>
      <Card featured tone="accentTint" style={styles.card}>
        <Meeting from={person} to={me} />
        <Column gap="xs">
          <Text variant="subheading" role="alert" centred>
            {headline}
          </Text>
          {taste && (
            <Text variant="label" colour="accent" centred>
              {taste}
            </Text>
          )}
          {context ? (
            <Text variant="small" colour="secondary" centred>
              {context}
            </Text>
          ) : null}
        </Column>
        <Inline wrap gap="xs" style={styles.centred}>
          <Button
            title="View"
            label={`View ${name}`}
            size="small"
            style={styles.view}
            onPress={() => {
              see();
              onOpen(id);
            }}
          />
          <Button
            title="Remove"
            label={`Remove ${name}`}
            look="bare"
            size="small"
            onPress={() => onPart('remove')}
          />
          <Button
            title="Block"
            label={`Block ${name}`}
            look="bare"
            size="small"
            onPress={() => onPart('block')}
          />
        </Inline>
        <Column style={styles.corner}>
          <IconButton icon="close" label="Got it" colour="secondary" onPress={see} />
        </Column>
      </Card>
    </Entrance>
  );
}

export function Notices({ onOpenConnection }: { onOpenConnection(id: string): void }) {
  const notices = useNotices();
  // Held apart from the list, which may change while the sheet is open.
  const [parting, setParting] = useState<{ connection: Connection; action?: 'remove' | 'block' }>();
  const close = () => setParting((current) => current && { connection: current.connection });
  // The earliest stays on top, so that a new arrival never slides under a thumb.
  const first = notices.at(-1);
  return (
    <>
      {first && (
        <Notice
          key={first.id}
          connection={first}
          others={notices.length - 1}
          onOpen={onOpenConnection}
          onPart={(action) => setParting({ connection: first, action })}
        />
      )}
      {parting && (
        <PartingSheet
          action={parting.action}
          person={parting.connection.person}
          connectionId={parting.connection.id}
          onClose={close}
        />
      )}
    </>
  );
}

/** On the other tabs, leads to the notices. */
export function NoticeStrip({ onOpen }: { onOpen(): void }) {
  const { colours } = useTheme();
  const notices = useNotices();
  if (!notices.length) return null;
  const message = counted(notices.length, 'new connection');
  return (
    <Press label={message} onPress={onOpen} style={{ backgroundColor: colours.accentTint }}>
      <Inline style={styles.strip}>
        <AvatarStack people={notices.slice(0, 3).map(({ person }) => person)} ring="accentTint" />
        <Text variant="label" colour="accent" aria-live="polite">
          {message}
        </Text>
        <Icon name="chevron-forward" size={16} colour="accent" />
      </Inline>
    </Press>
  );
}

/** While another screen covers the tabs, and their notices with them, a toast tells of each new one. */
export function NoticeToasts({ covered }: { covered: boolean }) {
  const notices = useNotices();
  const told = useRef(new Set<string | undefined>());
  useEffect(() => {
    for (const notice of notices) {
      const meetingId = notice.meetings[0]?.id;
      if (covered && !told.current.has(meetingId)) toast(`${headlineOf(notice)}.`);
      told.current.add(meetingId);
    }
  }, [notices, covered]);
  return null;
}

const styles = StyleSheet.create({
  card: { padding: space.md, paddingBottom: 14 },
  centred: { justifyContent: 'center' },
  view: { minWidth: 96 },
  corner: { position: 'absolute', top: 0, right: 0 },
  strip: { justifyContent: 'center', paddingHorizontal: space.gutter, paddingVertical: 6 },
});
