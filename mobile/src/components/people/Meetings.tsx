import type { Connection, Meeting, Show } from '@music-social/core';
import { format } from 'date-fns/format';
import { useState } from 'react';
import { View } from 'react-native';
import { asFailure } from '../../services/http';
import { peopleApi } from '../../store/features/people';
import { meetingsWithoutShow } from '../../utils/meetings';
import { dayLabel } from '../../utils/placeTime';
import { dotted } from '../../utils/words';
import { ShowThumb } from '../shows/ShowArt';
import { ShowChooser } from '../shows/ShowChooser';
import { Button, ErrorText, Icon, IconButton, Row, Section, Sheet } from '../ui';

interface MeetingsProps {
  connection: Pick<Connection, 'id' | 'shows' | 'meetings'>;
  onOpenShow(id: string): void;
}

/** The shows where you met, each of which can be corrected, and the meetings that have no show yet. */
export function Meetings({ connection: { id, shows, meetings }, onOpenShow }: MeetingsProps) {
  const [editing, setEditing] = useState<Meeting>();
  const [chosenId, setChosenId] = useState<string | null>(null);
  const [setShow, { error, isLoading, reset }] = peopleApi.useSetMeetingShowMutation();

  function edit(meeting: Meeting) {
    reset();
    setChosenId(meeting.showId);
    setEditing(meeting);
  }

  async function save({ showId, id: meetingId }: Meeting) {
    // Two scans at one show are one row here, so both move.
    const moved = meetings.filter((other) => (showId ? other.showId === showId : other.id === meetingId));
    for (const meeting of moved)
      if ((await setShow({ id, meetingId: meeting.id, showId: chosenId })).error) return;
    setEditing(undefined);
  }

  if (!shows.length && !meetings.length) return null;
  return (
    <Section title="Where you met">
      <View>
        {shows.map((show) => {
          const meeting = meetings.find(({ showId }) => showId === show.id);
          return (
            <Row
              key={show.id}
              leading={<ShowThumb artist={show.artist} />}
              title={show.artist}
              details={[dotted(show.venueName, dayLabel(show.startsAt))]}
              onPress={() => onOpenShow(show.id)}
              action={
                meeting && (
                  <IconButton
                    icon="create-outline"
                    colour="secondary"
                    label={`Correct the show: ${show.artist}`}
                    onPress={() => edit(meeting)}
                  />
                )
              }
            />
          );
        })}
        {meetingsWithoutShow(meetings).map((meeting) => (
          <Row
            key={meeting.id}
            leading={<Icon name="time-outline" colour="muted" />}
            title={format(meeting.metAt, 'EEE d MMM yyyy')}
            details={[dotted(format(meeting.metAt, 'HH:mm'), 'No show set')]}
            action={<Button title="Set Show" look="bare" size="small" onPress={() => edit(meeting)} />}
          />
        ))}
      </View>
      <Sheet
        visible={Boolean(editing)}
        title="Where did you meet?"
        onClose={() => setEditing(undefined)}
        footer={
          <>
            <ErrorText>{error && asFailure(error).message}</ErrorText>
            <Button title="Save Show" busy={isLoading} onPress={() => editing && save(editing)} />
          </>
        }
      >
        <ShowChooser
          forMeeting
          selectedId={chosenId}
          onChoose={(show: Show | null) => setChosenId(show?.id ?? null)}
        />
      </Sheet>
    </Section>
  );
}
