import type { Meetup, Person } from '@music-social/core';
import { useState } from 'react';
import { View } from 'react-native';
import { asFailure } from '../../services/http';
import { meetupsApi } from '../../store/features/meetups';
import { useMe } from '../../store/hooks';
import { isolated } from '../../utils/words';
import { AskSheet, Avatar, Button, ErrorText, IconButton, Row, Section, Sheet, Text } from '../ui';
import { GuestChooser } from './GuestChooser';
import { ANSWERS } from './standing';

/** Who is coming. With `editable`, the host can invite and uninvite. */
export function Guests({
  meetup: { id, creator, invites },
  editable,
}: {
  meetup: Meetup;
  editable: boolean;
}) {
  const me = useMe();
  const [sheet, setSheet] = useState<'invite' | 'uninvite'>();
  const [inviteeIds, setInviteeIds] = useState<string[]>([]);
  const [leaver, setLeaver] = useState<Person>();
  const [problem, setProblem] = useState<string>();
  const [invite, inviting] = meetupsApi.useInviteToMeetupMutation();
  const [uninvite, uninviting] = meetupsApi.useUninviteFromMeetupMutation();
  const nameOf = (person: Person) =>
    person.id === me.id ? `${isolated(person.displayName)} (you)` : person.displayName;

  function close() {
    setSheet(undefined);
    setProblem(undefined);
    setInviteeIds([]);
  }

  function finish({ error }: { error?: unknown }) {
    if (!error) return close();
    const { fields, message } = asFailure(error);
    setProblem(fields?.inviteeIds ?? message);
  }

  function askToUninvite(person: Person) {
    setLeaver(person);
    setSheet('uninvite');
  }

  return (
    <Section title={`Who · ${invites.filter(({ rsvp }) => rsvp === 'yes').length + 1} going`}>
      <View>
        <Row title={nameOf(creator)} leading={<Avatar person={creator} size={36} />} details={['Host']} />
        {invites.map(({ person, rsvp }) => (
          <Row
            key={person.id}
            title={nameOf(person)}
            leading={<Avatar person={person} size={36} />}
            beneath={
              <Text variant="small" colour={ANSWERS[rsvp].colour} aria-live="polite">
                {ANSWERS[rsvp].title}
              </Text>
            }
            action={
              editable && (
                <IconButton
                  icon="close"
                  colour="muted"
                  label={`Uninvite ${person.displayName}`}
                  onPress={() => askToUninvite(person)}
                />
              )
            }
          />
        ))}
      </View>
      {editable && (
        <Button
          title="Invite More"
          icon="person-add-outline"
          look="outlined"
          size="small"
          onPress={() => setSheet('invite')}
        />
      )}
      <Sheet
        visible={sheet === 'invite'}
        title="Invite more"
        onClose={close}
        footer={
          <>
            <ErrorText>{problem}</ErrorText>
            <Button
              title="Send Invitations"
              disabled={!inviteeIds.length}
              busy={inviting.isLoading}
              onPress={() => invite({ id, inviteeIds }).then(finish)}
            />
          </>
        }
      >
        <GuestChooser
          chosen={inviteeIds}
          without={invites.map(({ person }) => person.id)}
          onChange={setInviteeIds}
        />
      </Sheet>
      <AskSheet
        visible={sheet === 'uninvite'}
        title={`Uninvite ${leaver?.displayName}?`}
        message="The meetup leaves their app, and its link is replaced. Share the new link with anyone who still needs it."
        confirmTitle="Uninvite"
        destructive
        busy={uninviting.isLoading}
        onConfirm={() => leaver && uninvite({ id, personId: leaver.id }).then(finish)}
        onClose={close}
      >
        <ErrorText>{problem}</ErrorText>
      </AskSheet>
    </Section>
  );
}
