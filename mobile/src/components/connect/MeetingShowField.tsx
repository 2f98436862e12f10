import type { Show } from '@music-social/core';
import { useState } from 'react';
import { dotted } from '../../utils/words';
import { ShowThumb } from '../shows/ShowArt';
import { ShowChooser } from '../shows/ShowChooser';
import { Card, Column, Icon, Inline, Text } from '../ui';

/** The show where you are meeting. One tap opens the other choices. */
export function MeetingShowField({
  show,
  onChange,
}: {
  show: Show | null;
  onChange(show: Show | null): void;
}) {
  const [choosing, setChoosing] = useState(false);
  const chosen = show ? dotted(show.artist, show.venueName) : 'No show';
  return (
    <Column gap="xs">
      <Text variant="smallLabel" colour="secondary">
        Where you met
      </Text>
      {choosing ? (
        <ShowChooser
          forMeeting
          selectedId={show?.id ?? null}
          onChoose={(choice) => {
            onChange(choice);
            setChoosing(false);
          }}
        />
      ) : (
        <Card
          tone={show ? 'accentTint' : 'card'}
          label={`Change show: ${chosen}`}
          onPress={() => setChoosing(true)}
          style={{ paddingVertical: show ? 10 : 14, paddingLeft: show ? 10 : 16, paddingRight: 16 }}
        >
          <Inline>
            {show ? <ShowThumb artist={show.artist} /> : <Icon name="musical-notes" colour="muted" />}
            <Column grow style={{ gap: 0 }}>
              <Text variant="label">{show?.artist ?? 'No show'}</Text>
              {show && (
                <Text variant="small" colour="secondary">
                  {show.venueName}
                </Text>
              )}
            </Column>
            <Text variant="smallLabel" colour="accent">
              {show ? 'Change' : 'Choose'}
            </Text>
          </Inline>
        </Card>
      )}
    </Column>
  );
}
