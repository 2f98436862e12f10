import type { Message } from '@music-social/core';
import { format } from 'date-fns/format';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { OutgoingMessage } from '../../store/features/chat';
import type { Queued } from '../../store/outbox/slice';
import { radius, space, useTheme } from '../../theme';
import { dotted } from '../../utils/words';
import { Paragraph } from '../Paragraph';
import { RetryMarker } from '../RetryMarker';
import { Button, Press, Text } from '../ui';

function Words({ body, status }: { body: string; status: string }) {
  return (
    <>
      <Paragraph>{body}</Paragraph>
      <Text variant="small" colour="secondary" style={styles.status}>
        {status}
      </Text>
    </>
  );
}

function OwnBubble({ body, status }: { body: string; status: string }) {
  const { colours } = useTheme();
  return (
    <View
      accessible
      role="group"
      aria-label={`You: ${body}, ${status}`}
      style={[styles.bubble, styles.own, { backgroundColor: colours.accentTint }]}
    >
      <Words body={body} status={status} />
    </View>
  );
}

interface BubbleProps {
  message: Message;
  mine: boolean;
  /** The first message of its day carries the date. */
  opensDay: boolean;
  onReport?(messageId: string): void;
}

/** Memoised, because the list hands every row a new element when a message arrives. */
export const Bubble = memo(function Bubble({ message, mine, opensDay, onReport }: BubbleProps) {
  const { colours } = useTheme();
  const [expanded, setExpanded] = useState(false);
  const { id, body, senderName, sentAt, readAt } = message;
  const time = format(sentAt, 'HH:mm');
  const label = `${senderName}: ${body}, ${time}`;
  const theirs = [styles.bubble, styles.theirs, { backgroundColor: colours.field }];
  return (
    <View testID="message" style={styles.row}>
      {opensDay && (
        <Text variant="caption" colour="muted" centred style={styles.day}>
          {format(sentAt, 'EEE d MMM yyyy')}
        </Text>
      )}
      {mine ? (
        <OwnBubble body={body} status={dotted(time, readAt ? 'Read' : 'Sent')} />
      ) : onReport ? (
        <Press label={label} aria-expanded={expanded} onPress={() => setExpanded(!expanded)} style={theirs}>
          <Words body={body} status={time} />
        </Press>
      ) : (
        <View accessible role="group" aria-label={label} style={theirs}>
          <Words body={body} status={time} />
        </View>
      )}
      {expanded && onReport && (
        <Button
          title="Report Message"
          icon="flag-outline"
          look="bareDestructive"
          size="small"
          style={styles.report}
          onPress={() => onReport(id)}
        />
      )}
    </View>
  );
});

export function UnsentBubble({ item }: { item: Queued<OutgoingMessage> }) {
  const status = item.delayed || item.refusal ? format(item.queuedAt, 'HH:mm') : 'Sending';
  return (
    <View testID="message" style={[styles.row, styles.unsent]}>
      <OwnBubble body={item.payload.body} status={status} />
      <RetryMarker item={item} name="message" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 3 },
  unsent: { alignItems: 'flex-end' },
  day: { paddingVertical: space.md },
  bubble: { maxWidth: '75%', paddingHorizontal: 12, paddingVertical: 8, borderRadius: radius.lg },
  own: { alignSelf: 'flex-end', borderBottomRightRadius: 4 },
  theirs: { alignSelf: 'flex-start', borderBottomLeftRadius: 4 },
  status: { alignSelf: 'flex-end' },
  report: { alignSelf: 'flex-start' },
});
