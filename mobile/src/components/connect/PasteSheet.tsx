import { APP_NAME } from '@music-social/core';
import { useState } from 'react';
import { linkOpened } from '../../store/device';
import { readLink, selectPublicOrigin } from '../../store/features/connect';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { Button, Field, Sheet } from '../ui';

/** For people who cannot aim a camera. */
export function PasteSheet({ visible, onClose }: { visible: boolean; onClose(): void }) {
  const dispatch = useAppDispatch();
  const origin = useAppSelector(selectPublicOrigin);
  const [text, setText] = useState('');
  const [verdict, setVerdict] = useState<'ours' | 'foreign'>();
  // Chat apps copy a whole message, with whatever was written around the link.
  const link = text.split(/\s+/).find((word) => readLink(word, origin));

  function check() {
    setVerdict(link ? 'ours' : 'foreign');
    if (link) onClose();
  }

  function open() {
    if (verdict !== 'ours' || !link) return;
    dispatch(linkOpened(link));
    setText('');
    setVerdict(undefined);
  }

  return (
    <Sheet
      visible={visible}
      title="Paste a link"
      onClose={onClose}
      onHidden={open}
      footer={<Button title="Continue" onPress={check} />}
    >
      <Field
        label="Their link"
        hint="Ask them to tap Share My Link."
        error={verdict === 'foreign' ? `That isn't a ${APP_NAME} link. Paste the whole link.` : undefined}
        value={text}
        onChangeText={(typed) => {
          setText(typed);
          setVerdict(undefined);
        }}
        onSubmitEditing={check}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
      />
    </Sheet>
  );
}
