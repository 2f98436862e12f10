import type { Meetup, Rsvp } from '@music-social/core';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { asFailure } from '../../services/http';
import { addToCalendar, type CalendarNotice } from '../../store/features/meetupCalendar';
import { offerReminders } from '../../store/features/meetupReminders';
import { meetupsApi, rsvpWrite } from '../../store/features/meetups';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { AskSheet, Button, Column, ErrorText, Inline, Text } from '../ui';

const CHOICES = [
  ['yes', "I'm Going"],
  ['no', "Can't Go"],
] as const;

export function RsvpButtons({ meetup: { id, title, myRsvp } }: { meetup: Meetup }) {
  const dispatch = useAppDispatch();
  const waiting = useAppSelector(rsvpWrite.selectQueued).some(
    ({ payload, delayed, refusal }) => payload.meetupId === id && delayed && !refusal,
  );

  function answer(rsvp: Rsvp) {
    void dispatch(rsvpWrite.submit({ meetupId: id, title, rsvp }));
    if (rsvp === 'yes') void dispatch(offerReminders());
  }

  return (
    <>
      {waiting && (
        <Text variant="small" colour="warning" centred aria-live="polite">
          Your answer will be sent when you have signal.
        </Text>
      )}
      <Inline wrap>
        {CHOICES.map(([rsvp, words]) => (
          <Button
            key={rsvp}
            title={words}
            label={rsvp === myRsvp ? `${words}, your answer` : words}
            icon={rsvp === myRsvp ? 'checkmark' : undefined}
            look={rsvp === (myRsvp === 'no' ? 'no' : 'yes') ? 'filled' : 'outlined'}
            style={styles.half}
            onPress={() => answer(rsvp)}
          />
        ))}
      </Inline>
    </>
  );
}

export function CalendarButton({ meetup }: { meetup: Meetup }) {
  const dispatch = useAppDispatch();
  const [busy, setBusy] = useState(false);
  const [notice, setNotice] = useState<CalendarNotice>();

  async function add() {
    setBusy(true);
    setNotice(await dispatch(addToCalendar(meetup)));
    setBusy(false);
  }

  return (
    <Column gap="xs">
      <Inline>
        <Button
          title="Add to Calendar"
          icon="calendar-outline"
          look="outlined"
          size="small"
          busy={busy}
          onPress={add}
        />
      </Inline>
      {notice && (
        <Text variant="small" colour={notice.failed ? 'danger' : 'secondary'} role="alert">
          {notice.message}
        </Text>
      )}
    </Column>
  );
}

export function CancelButton({ meetup }: { meetup: Meetup }) {
  const [asking, setAsking] = useState(false);
  const [cancel, { isLoading, error }] = meetupsApi.useCancelMeetupMutation();
  return (
    <>
      {meetup.status === 'active' && (
        <Button title="Cancel Meetup" look="bareDestructive" onPress={() => setAsking(true)} />
      )}
      <AskSheet
        visible={asking && meetup.status === 'active'}
        title="Cancel this meetup?"
        message="Everyone invited will see that it's off, and so will anyone with the link. This can't be undone."
        confirmTitle="Call It Off"
        cancelTitle="Keep It"
        destructive
        busy={isLoading}
        onConfirm={() => cancel(meetup.id)}
        onClose={() => setAsking(false)}
      >
        <ErrorText>{error && asFailure(error).message}</ErrorText>
      </AskSheet>
    </>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, flexBasis: 130 } });
