import { MINUTE, type Post } from '@music-social/core';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, useTheme } from '../../theme';
import { dayLabel } from '../../utils/placeTime';
import { dotted } from '../../utils/words';
import { Paragraph } from '../Paragraph';
import { ShowThumb } from '../shows/ShowArt';
import { Avatar, Card, Column, Inline, Press, Text } from '../ui';

interface MusicProps {
  caption: string;
  title: string;
  detail?: string | null;
}

function Music({ caption, title, detail }: MusicProps) {
  const { colours } = useTheme();
  return (
    <Inline style={[styles.music, { backgroundColor: colours.field }]}>
      <ShowThumb artist={title} size={56} />
      <Column grow style={styles.tight}>
        <Text variant="caption" colour="accent">
          {caption}
        </Text>
        <Text variant="label">{title}</Text>
        {detail ? (
          <Text variant="small" colour="secondary">
            {detail}
          </Text>
        ) : null}
      </Column>
    </Inline>
  );
}

interface PostCardProps {
  post: Omit<Post, 'id' | 'showId'>;
  now: number;
  /** Beside the author: Report or Delete. */
  action?: ReactNode;
  onOpenShow(id: string): void;
  children?: ReactNode;
}

export function PostCard({ post, now, action, onOpenShow, children }: PostCardProps) {
  const { author, kind, body, artist, track, show, createdAt } = post;
  const age =
    now - Date.parse(createdAt) < MINUTE ? 'Just now' : `${formatDistanceStrict(createdAt, now)} ago`;
  const where = show && dotted(show.venueName, dayLabel(show.startsAt));
  return (
    <Column testID="post" style={styles.post}>
      <Card style={styles.card}>
        <Inline>
          <Avatar person={author} size={36} />
          <Column grow style={styles.tight}>
            <Text variant="label">{author.displayName}</Text>
            <Text variant="small" colour="muted">
              {age}
            </Text>
          </Column>
          {action}
        </Inline>
        {body ? <Paragraph>{body}</Paragraph> : null}
        {kind === 'listening' && artist && <Music caption="Now listening" title={artist} detail={track} />}
        {show && (
          <Press label={`Next show: ${show.artist}, ${where}`} onPress={() => onOpenShow(show.id)}>
            <Music caption="Next show" title={show.artist} detail={where} />
          </Press>
        )}
        {kind === 'next_show' && !show && <Text colour="muted">This show is no longer listed.</Text>}
        {children}
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  post: { paddingBottom: space.sm },
  card: { padding: 14 },
  music: { gap: 12, padding: space.sm, borderRadius: radius.md },
  tight: { gap: 0 },
});
