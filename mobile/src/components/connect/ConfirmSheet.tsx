/** Every scan, tap and link to a person ends here. Nobody is connected until Save. */
import { zodResolver } from '@hookform/resolvers/zod';
import { connectionNote, type Person, type Show } from '@music-social/core';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { useDefaultShow } from '../../hooks/useDefaultShow';
import { linkHoldChanged } from '../../store/device';
import { codeOf, scanWrite } from '../../store/features/connect';
import { useAppDispatch, useMe } from '../../store/hooks';
import { writeDiscarded } from '../../store/outbox/slice';
import type { PersonLink } from '../../utils/linkStanding';
import { Button, Column, ErrorText, FormField, Sheet, showRefusal, Text } from '../ui';
import { Meeting } from './Meeting';
import { MeetingShowField } from './MeetingShowField';

const NoteForm = z.object({ note: connectionNote });

interface ConfirmSheetProps {
  visible: boolean;
  link: PersonLink;
  /** Undefined until the phone learns whose link it is, which with no signal may be never. */
  owner?: Person;
  onClose(): void;
  onConnected(connectionId: string): void;
  onQueued(): void;
}

export function ConfirmSheet({ visible, link, owner, onClose, onConnected, onQueued }: ConfirmSheetProps) {
  const dispatch = useAppDispatch();
  const me = useMe();
  const suggested = useDefaultShow();
  const [chosen, setChosen] = useState<Show | null>();
  const [leaving, setLeaving] = useState(false);
  const form = useForm({ resolver: zodResolver(NoteForm), defaultValues: { note: '' } });
  const { errors, isSubmitting } = form.formState;
  const show = chosen === undefined ? (suggested ?? null) : chosen;
  const name = owner?.displayName ?? (link.kind === 'tag' ? "the tag's owner" : `@${link.handle}`);

  const noteAtStake = Boolean(useWatch({ control: form.control, name: 'note' }).trim()) && !errors.root;
  useEffect(() => {
    dispatch(linkHoldChanged(visible && noteAtStake));
    return () => void dispatch(linkHoldChanged(false));
  }, [dispatch, visible, noteAtStake]);

  const save = form.handleSubmit(async ({ note }) => {
    setLeaving(false);
    const input = { ...dispatch(codeOf(link)), showId: show?.id, note: note || undefined };
    const result = await dispatch(scanWrite.submit({ input, name }));
    if (result.state === 'sent') return onConnected(result.reply.id);
    if (result.state === 'queued') return onQueued();
    // The form still holds all that was typed, so the queue need not.
    dispatch(writeDiscarded(result.id));
    showRefusal(form, result.refusal);
  });

  function close() {
    if (isSubmitting) return;
    if (noteAtStake) setLeaving(true);
    else onClose();
  }

  const footer = (
    <>
      <ErrorText>
        {leaving ? "You haven't connected yet. Leave and lose your note?" : errors.root?.message}
      </ErrorText>
      <Button title="Save" size="large" busy={isSubmitting} disabled={!visible} onPress={save} />
      {leaving && <Button title="Discard" look="bareDestructive" onPress={onClose} />}
    </>
  );

  return (
    <Sheet visible={visible} title="Save this connection" onClose={close} footer={footer}>
      <Column>
        <Meeting
          me={me}
          them={owner ?? { displayName: link.kind === 'tag' ? '' : link.handle, photoUrl: null }}
          size={64}
          connected={false}
        />
        <View>
          <Text variant="heading" centred>
            {owner || link.kind === 'profile' ? name : "Someone's tag"}
          </Text>
          <Text variant="small" colour="secondary" centred>
            {owner ? `@${owner.handle}` : 'Their name and photo come with signal.'}
          </Text>
        </View>
      </Column>
      <MeetingShowField show={show} onChange={setChosen} />
      <FormField
        control={form.control}
        name="note"
        label="Private note"
        placeholder="Green jacket, knew every word"
        hint="Optional. Only you see it."
        multiline
        style={{ minHeight: 64 }}
      />
    </Sheet>
  );
}
