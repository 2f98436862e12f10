/** Tells you who has just scanned you. It is no sheet, so your code stays in view for the rest of a group. */
import { canFinish, type Connection } from '@music-social/core';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useMissedScans } from '../../hooks/useMissedScans';
import { useNotices } from '../../hooks/useNotices';
import { announce } from '../../services/adapters/screenReader';
import { toast } from '../../services/toasts';
import { seeNotice } from '../../store/features/notices';
import { useAppDispatch, useMe } from '../../store/hooks';
import { space, useTheme } from '../../theme';
import { metBefore } from '../../utils/meetings';
import { counted, dotted, isolated } from '../../utils/words';
import { PartingSheet } from '../people/PartingSheet';
import {
  AvatarStack,
  BAR_GROWTH,
  Button,
  Card,
  Column,
  Entrance,
  Icon,
  IconButton,
  Inline,
  Press,
  Text,
} from '../ui';
import { Celebration } from './Celebration';

const headlineOf = ({ person: { displayName }, meetings }: Connection) =>
  metBefore(meetings) ? `You met ${displayName} again` : `${isolated(displayName)} connected with you`;

interface NoticeProps {
  connection: Connection;
  others: number;
  folded: boolean;
  onOpen(id: string): void;
  onPart(action: 'remove' | 'block'): void;
}

function Notice({ connection, others, folded, onOpen, onPart }: NoticeProps) {
  const dispatch = useAppDispatch();
  const me = useMe();
  const { largeText } = useTheme();
  const [unfolded, setUnfolded] = useState(false);
  const { id, person } = connection;
  const name = person.displayName;
  const headline = headlineOf(connection);
  const see = () => void dispatch(seeNotice.submit({ connectionId: id, name }));
  const gotIt = <IconButton icon="close" label="Got it" colour="secondary" onPress={see} />;

  if (folded && !unfolded) {
    return (
      <Entrance>
        <Card tone="accentTint" style={styles.folded}>
          <Press
            label={headline}
            aria-expanded={false}
            onPress={() => setUnfolded(true)}
            style={styles.summary}
          >
            {!largeText && <AvatarStack people={[me, person]} ring="accentTint" />}
            <Column grow>
              <Text variant="smallLabel" role="alert">
                {dotted(headline, others > 0 && `${others} more`)}
              </Text>
            </Column>
            <Icon name="chevron-down" size={16} colour="accent" />
          </Press>
          {gotIt}
        </Card>
      </Entrance>
    );
  }
  return (
    <Celebration connection={connection} headline={headline}>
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
      {others > 0 && (
        <Text variant="small" colour="secondary" centred>
          {others} more after this
        </Text>
      )}
      <Column style={styles.corner}>{gotIt}</Column>
    </Celebration>
  );
}

interface NoticesProps {
  /** One line, which a tap unfolds, where the whole notice would push your code out of view. */
  folded: boolean;
  onOpenConnection(id: string): void;
}

export function Notices({ folded, onOpenConnection }: NoticesProps) {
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
          folded={folded}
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

/** On the other tabs, leads to the notices, and then to the missed scans that need only a tap. */
export function NoticeStrip({ onOpen }: { onOpen(): void }) {
  const { colours } = useTheme();
  const notices = useNotices();
  const finishable = useMissedScans().filter(canFinish);
  const waiting = notices.length ? notices : finishable;
  if (!waiting.length) return null;
  const message = notices.length
    ? counted(waiting.length, 'new connection')
    : `${counted(waiting.length, 'scan')} to finish`;
  return (
    <Press label={message} onPress={onOpen} style={{ backgroundColor: colours.accentTint }}>
      <Inline style={styles.strip}>
        <AvatarStack people={waiting.slice(0, 3).map(({ person }) => person)} ring="accentTint" />
        <Text variant="label" colour="accent" maxFontSizeMultiplier={BAR_GROWTH}>
          {message}
        </Text>
        <Icon name="chevron-forward" size={16} colour="accent" />
      </Inline>
    </Press>
  );
}

/** Tells of each new one: aloud, or by a toast while another screen covers the tabs and their notices. */
export function NoticeToasts({ covered }: { covered: boolean }) {
  const notices = useNotices();
  const told = useRef(new Set<string | undefined>());
  useEffect(() => {
    for (const notice of notices) {
      const meetingId = notice.meetings[0]?.id;
      if (!told.current.has(meetingId)) {
        if (covered) toast(`${headlineOf(notice)}.`);
        else announce(headlineOf(notice));
      }
      told.current.add(meetingId);
    }
  }, [notices, covered]);
  return null;
}

const styles = StyleSheet.create({
  folded: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: space.xs,
    paddingLeft: space.sm,
    paddingRight: 0,
  },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8 },
  centred: { justifyContent: 'center' },
  view: { minWidth: 96 },
  corner: { position: 'absolute', top: 0, right: 0 },
  strip: { justifyContent: 'center', paddingHorizontal: space.gutter, paddingVertical: 6 },
});
