import type { ConnectionRow } from '@music-social/core';
import { View } from 'react-native';
import { useUnread } from '../../hooks/useUnread';
import { dayLabel } from '../../utils/placeTime';
import { showLine } from '../../utils/showLine';
import { counted, dotted } from '../../utils/words';
import { Avatar, Badge, Icon, Row } from '../ui';

export function PersonRow({ row, onPress }: { row: ConnectionRow; onPress(): void }) {
  const { id, person, sharedArtistCount, lastShow } = row;
  const unread = useUnread(id);
  const taste = counted(sharedArtistCount, 'shared artist');
  return (
    <Row
      leading={<Avatar person={person} />}
      title={person.displayName}
      details={[taste, lastShow && dotted(lastShow.artist, dayLabel(lastShow.startsAt))]}
      label={[
        person.displayName,
        unread && counted(unread, 'unread message'),
        taste,
        lastShow && showLine(lastShow),
      ]
        .filter(Boolean)
        .join(', ')}
      trailing={
        unread ? (
          <View>
            <Badge title={String(unread)} icon="chatbubble" colour="accent" />
          </View>
        ) : (
          <Icon name="chevron-forward" size={16} colour="muted" />
        )
      }
      onPress={onPress}
    />
  );
}
