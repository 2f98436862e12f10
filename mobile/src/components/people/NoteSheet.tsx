import { zodResolver } from '@hookform/resolvers/zod';
import { noteInput, noteLimit } from '@music-social/core';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button, FormField, Sheet, Text } from '../ui';

interface NoteSheetProps {
  visible: boolean;
  title: string;
  note: string;
  onSave(text: string): void;
  onClose(): void;
  /** Above the field. */
  children?: ReactNode;
}

/** Edits a private note, and asks before dropping what was typed. */
export function NoteSheet({ note, onSave, onClose, children, ...sheet }: NoteSheetProps) {
  const [asking, setAsking] = useState(false);
  const {
    control,
    handleSubmit,
    reset,
    formState: { isDirty },
  } = useForm({
    resolver: zodResolver(noteInput(noteLimit(note))),
    values: { text: note },
    resetOptions: { keepDirtyValues: true },
  });

  function closeWith(text: string) {
    reset({ text }, { keepDirtyValues: false });
    setAsking(false);
    onClose();
  }

  const save = handleSubmit(({ text }) => {
    if (text !== note) onSave(text);
    closeWith(text);
  });

  const footer = (
    <>
      {asking && (
        <Text colour="secondary" centred role="alert">
          Save your changes first?
        </Text>
      )}
      <Button title="Save Note" onPress={save} />
      {asking && <Button title="Discard Changes" look="bareDestructive" onPress={() => closeWith(note)} />}
    </>
  );
  return (
    <Sheet {...sheet} footer={footer} onClose={() => (isDirty ? setAsking(true) : closeWith(note))}>
      {children}
      <FormField
        control={control}
        name="text"
        label="Your note"
        placeholder="What do you want to remember?"
        hint="Only you can see this."
        multiline
      />
    </Sheet>
  );
}
