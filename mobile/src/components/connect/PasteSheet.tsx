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

  function check() {
    const ours = readLink(text, origin);
    setVerdict(ours ? 'ours' : 'foreign');
    if (ours) onClose();
  }

  function open() {
    if (verdict !== 'ours') return;
    dispatch(linkOpened(text));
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
        error={
          verdict === 'foreign'
            ? `That isn't a ${APP_NAME} link. Paste the whole link and nothing else.`
            : undefined
        }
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
