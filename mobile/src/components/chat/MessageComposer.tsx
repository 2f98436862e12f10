import { zodResolver } from '@hookform/resolvers/zod';
import { MessageInput } from '@music-social/core';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { Platform, StyleSheet } from 'react-native';
import { radius, useTheme } from '../../theme';
import { Column, FormField, Icon, Inline, Press } from '../ui';

/** What was typed and not sent waits here while its chat is closed. */
const drafts = new Map<string, string>();

export function MessageComposer({ draftKey, onSend }: { draftKey: string; onSend(body: string): void }) {
  const { colours } = useTheme();
  const { control, handleSubmit, reset, getValues } = useForm({
    resolver: zodResolver(MessageInput),
    defaultValues: { body: drafts.get(draftKey) ?? '' },
  });
  useEffect(() => () => void drafts.set(draftKey, getValues('body')), [draftKey, getValues]);

  const send = handleSubmit(({ body }) => {
    onSend(body);
    reset({ body: '' });
  });

  return (
    <Inline>
      <Column grow>
        <FormField
          control={control}
          name="body"
          label="Message"
          labelHidden
          placeholder="Message"
          multiline
          style={styles.input}
        />
      </Column>
      <Press label="Send" onPress={send} style={[styles.send, { backgroundColor: colours.accent }]}>
        <Icon name="arrow-up" size={24} colour="onFill" />
      </Press>
    </Inline>
  );
}

const styles = StyleSheet.create({
  // A browser's text area is two lines tall unless it is told to fit its words, as a phone's does.
  input: { minHeight: 49, maxHeight: 140, ...(Platform.OS === 'web' && { fieldSizing: 'content' }) },
  send: { alignItems: 'center', borderRadius: radius.pill },
});
