import type { Connection } from '@music-social/core';
import { useState } from 'react';
import { noteWrite } from '../../store/features/people';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { Badge, Button, Card, Column, ErrorText, IconButton, Inline, Section, Text } from '../ui';
import { NoteSheet } from './NoteSheet';

export function PrivateNote({ connection: { id, person, note } }: { connection: Connection }) {
  const dispatch = useAppDispatch();
  const [editing, setEditing] = useState(false);
  const unsent = useAppSelector(noteWrite.selectQueued).find(({ payload }) => payload.connectionId === id);
  // A refused note stays in view, so that its words can be corrected and sent again.
  const text = unsent?.payload.text ?? note ?? '';
  const replaces = unsent?.payload.replaces ?? note ?? '';

  return (
    <Section title="Your private note">
      {text ? (
        <Card style={{ paddingVertical: 10, paddingRight: 6 }}>
          <Inline>
            <Column grow>
              <Text selectable>{text}</Text>
              {unsent?.delayed && !unsent.refusal && <Badge title="Waiting for signal" icon="time-outline" />}
            </Column>
            <IconButton
              icon="create-outline"
              colour="secondary"
              label="Edit Note"
              onPress={() => setEditing(true)}
            />
          </Inline>
        </Card>
      ) : (
        <Button
          title="Add a Note"
          icon="create-outline"
          look="bare"
          onPress={() => setEditing(true)}
          style={{ alignSelf: 'flex-start', paddingHorizontal: 0 }}
        />
      )}
      <ErrorText>{unsent?.refusal && `Not saved. ${unsent.refusal.message}`}</ErrorText>
      <NoteSheet
        visible={editing}
        title={`Note about ${person.displayName}`}
        note={text}
        onSave={(next) =>
          dispatch(noteWrite.submit({ connectionId: id, name: person.displayName, text: next, replaces }))
        }
        onClose={() => setEditing(false)}
      />
    </Section>
  );
}
